import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SlotRead } from "@/shared/api/generated";
import { haptics, RadioGroup, Text, Touchable } from "@/shared/components";
import { addCalendarDays, type PlainDate, toUtcDate } from "@/shared/lib/plain-date";
import { useFormatters } from "@/shared/lib/use-formatters";

import {
  buildCalendarWeeks,
  CALENDAR_DAY_COUNT,
  isAfterLockout,
  type SlotsByDate,
} from "../lib/slot-calendar";

// Seven columns cannot grow with the text; each day's full date is in its label.
const MAX_FONT_SCALE = 1.5;

interface MonthGridProps {
  today: PlainDate;
  slotsByDate: SlotsByDate;
  selectedDate: PlainDate;
  lockoutOn?: PlainDate | null;
  onSelect: (date: PlainDate) => void;
}

export function MonthGrid({
  today,
  slotsByDate,
  selectedDate,
  lockoutOn,
  onSelect,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation("visits");
  const { formatDate } = useFormatters();
  const weeks = buildCalendarWeeks(today);
  const lastDate = addCalendarDays(today, CALENDAR_DAY_COUNT - 1);
  const months = new Set([today, lastDate].map((date) => formatDate(date, "month")));

  return (
    <View className="gap-2">
      <Text variant="bodyStrong" className="capitalize">
        {[...months].join(" – ")}
      </Text>
      {/* The negative margin keeps each day 44 points wide on a 320-point phone. */}
      <RadioGroup label={t("picker.dates")} className="-mx-3.5">
        <View aria-hidden className="mb-1 flex-row">
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="label"
              tone="secondary"
              className="flex-1 text-center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(date, "weekdayInitial")}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map((date) => (
              <DayCell
                key={date}
                date={date}
                slots={slotsByDate.get(date) ?? []}
                isSelected={date === selectedDate}
                isLate={isAfterLockout(date, lockoutOn)}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </RadioGroup>
      {lockoutOn && isAfterLockout(lastDate, lockoutOn) ? (
        <View className="flex-row items-center gap-2">
          <View className="h-1.5 w-1.5 rounded-full bg-warning" />
          <Text variant="label" tone="warning" className="shrink">
            {t("picker.lockoutLegend", { date: formatDate(lockoutOn, "short") })}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

interface DayCellProps {
  date: PlainDate;
  slots: SlotRead[];
  isSelected: boolean;
  isLate: boolean;
  onSelect: (date: PlainDate) => void;
}

function DayCell({ date, slots, isSelected, isLate, onSelect }: DayCellProps): ReactElement {
  const { t } = useTranslation("visits");
  const { formatDate } = useFormatters();
  const isOpen = slots.some(({ isAvailable }) => isAvailable);
  const isFull = slots.length > 0 && !isOpen;
  const isMarked = isLate && isOpen;
  const labelParts = [
    formatDate(date, "weekday"),
    isFull && t("picker.dayFull"),
    isMarked && t("picker.dayAfterLockout"),
  ];
  const idleTone = isOpen ? "default" : "secondary";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(", ")}
      disabled={slots.length === 0}
      className="flex-1 items-center"
      onPress={() => {
        haptics.playSelection();
        onSelect(date);
      }}
    >
      <View
        className={`h-11 w-11 items-center justify-center overflow-hidden rounded-full ${isSelected ? "bg-primary" : ""}`}
      >
        <Text
          variant={isOpen && !isLate ? "bodyStrong" : "body"}
          tone={isSelected ? "onPrimary" : idleTone}
          className={isFull ? "line-through" : ""}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {toUtcDate(date).getUTCDate()}
        </Text>
        {isMarked && (
          <View
            className={`absolute bottom-1.5 h-1 w-1 rounded-full ${isSelected ? "bg-on-primary" : "bg-warning"}`}
          />
        )}
      </View>
    </Touchable>
  );
}
