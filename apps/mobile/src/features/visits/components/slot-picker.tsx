import CalendarX from "lucide-react-native/icons/calendar-x";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type CenterSummary, type SlotRead, useListSlotsQuery } from "@/shared/api/generated";
import { Banner, EmptyState, QueryState, Skeleton, SkeletonGroup, Text } from "@/shared/components";
import { getDateInZone } from "@/shared/lib/date-format";
import type { PlainDate } from "@/shared/lib/plain-date";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useFormatters } from "@/shared/lib/use-formatters";

import { capitalize } from "../lib/capitalize";
import { groupSlotsByDate, isAfterLockout } from "../lib/slot-calendar";
import { CallCenterButton } from "./call-center-button";
import { MonthGrid } from "./month-grid";
import { TimeGrid } from "./time-grid";

interface SlotPickerProps {
  center: CenterSummary;
  slotId: string | undefined;
  /** Called with undefined when the client turns to another day. */
  onChange: (slotId: string | undefined) => void;
  lockoutOn?: PlainDate | null;
  /** For a screen that names the center itself. */
  isCenterNameHidden?: boolean;
}

/** The center's next 30 days and the times of one day. It goes inside a scrolling `Screen`. */
export function SlotPicker(props: SlotPickerProps): ReactElement {
  const query = useListSlotsQuery({ centerId: props.center.id });
  return (
    <QueryState query={query} skeleton={<SlotPickerSkeleton />}>
      {({ items }) => <SlotCalendar key={props.center.id} slots={items} {...props} />}
    </QueryState>
  );
}

export function SlotPickerSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-4 w-56" />
      <Skeleton className="h-64" />
      <Skeleton className="h-6 w-48" />
      <Skeleton className="h-24" />
    </SkeletonGroup>
  );
}

function SlotCalendar({
  slots,
  center,
  slotId,
  onChange,
  lockoutOn,
  isCenterNameHidden = false,
}: SlotPickerProps & { slots: SlotRead[] }): ReactElement {
  const { t } = useTranslation("visits");
  const { formatDate, formatTimeZone } = useFormatters();
  const { name, phone, timeZone } = center;
  const today = getDateInZone(useCurrentMinute(), timeZone);
  const slotsByDate = useMemo(() => groupSlotsByDate(slots, timeZone), [slots, timeZone]);
  const [chosenDate, setChosenDate] = useState<PlainDate>();

  const referenceSlot =
    slots.find(({ id }) => id === slotId) ??
    slots.find(({ isAvailable }) => isAvailable) ??
    slots[0];
  if (!referenceSlot) {
    return (
      <EmptyState
        icon={CalendarX}
        title={t("picker.emptyTitle")}
        message={t("picker.emptyMessage", { center: name })}
      >
        <CallCenterButton phone={phone} />
      </EmptyState>
    );
  }

  const date = chosenDate ?? getDateInZone(referenceSlot.startsAt, timeZone);
  const duration = t("picker.duration", { minutes: referenceSlot.durationMin });
  const captionParts = [!isCenterNameHidden && name, formatTimeZone(timeZone), duration];
  return (
    <View className="gap-3">
      <Text variant="label" tone="secondary">
        {capitalize(captionParts.filter(Boolean).join(" · "))}
      </Text>
      <MonthGrid
        today={today}
        slotsByDate={slotsByDate}
        selectedDate={date}
        lockoutOn={lockoutOn}
        onSelect={(nextDate) => {
          setChosenDate(nextDate);
          if (nextDate !== date) onChange(undefined);
        }}
      />
      <Text variant="section">{capitalize(formatDate(date, "weekday"))}</Text>
      {lockoutOn && lockoutOn >= today && isAfterLockout(date, lockoutOn) ? (
        <Banner
          tone="warning"
          title={t("picker.afterLockoutTitle")}
          message={t("picker.afterLockoutMessage", { date: formatDate(lockoutOn, "short") })}
        />
      ) : null}
      <TimeGrid
        slots={slotsByDate.get(date) ?? []}
        timeZone={timeZone}
        selectedId={slotId}
        onSelect={(nextSlotId) => {
          setChosenDate(date);
          onChange(nextSlotId);
        }}
      />
    </View>
  );
}
