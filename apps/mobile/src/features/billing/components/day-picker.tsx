import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ListRow, RadioGroup, Sheet, Text } from "@/shared/components";
import type { PlainDate } from "@/shared/lib/plain-date";
import { useFormatters } from "@/shared/lib/use-formatters";

// Every month has these days.
const DAYS = Array.from({ length: 28 }, (_, index) => index + 1);

interface DayPickerProps {
  value: number;
  nextRunOn: PlainDate | undefined;
  onChange: (day: number) => void;
}

export function DayPicker({ value, nextRunOn, onChange }: DayPickerProps): ReactElement {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={t("autopay.day", { day: value })}
        subtitle={nextRunOn && t("autopay.nextOn", { date: formatDate(nextRunOn, "short") })}
        actionLabel={t("change")}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <Sheet
        title={t("autopay.chooseDay")}
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
      >
        <Text tone="secondary">{t("autopay.chooseDayHint")}</Text>
        <RadioGroup label={t("autopay.chooseDay")} className="-mx-1 mt-2 flex-row flex-wrap">
          {DAYS.map((day) => (
            <View key={day} className="w-1/5 p-1">
              <Chip
                label={String(day)}
                isSelected={day === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(day);
                }}
              />
            </View>
          ))}
        </RadioGroup>
      </Sheet>
    </>
  );
}
