import type { SlotRead } from "@/shared/api/generated";
import { getDateInZone } from "@/shared/lib/date-format";
import { addCalendarDays, type PlainDate, toUtcDate } from "@/shared/lib/plain-date";

export const CALENDAR_DAY_COUNT = 30;
const DAYS_PER_WEEK = 7;

export type SlotsByDate = ReadonlyMap<PlainDate, SlotRead[]>;

/** Groups `slots` by their date in the center's `timeZone`, which may not be the phone's. */
export function groupSlotsByDate(slots: readonly SlotRead[], timeZone: string): SlotsByDate {
  const slotsByDate = new Map<PlainDate, SlotRead[]>();
  for (const slot of slots) {
    const date = getDateInZone(slot.startsAt, timeZone);
    slotsByDate.set(date, [...(slotsByDate.get(date) ?? []), slot]);
  }
  return slotsByDate;
}

/** Whole weeks, Sunday first, that cover the 30 days from `today`. */
export function buildCalendarWeeks(today: PlainDate): PlainDate[][] {
  const weekdayIndex = toUtcDate(today).getUTCDay();
  const weekCount = Math.ceil((weekdayIndex + CALENDAR_DAY_COUNT) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addCalendarDays(today, weekIndex * DAYS_PER_WEEK + dayIndex - weekdayIndex),
    ),
  );
}

export function isAfterLockout(date: PlainDate, lockoutOn: PlainDate | null | undefined): boolean {
  return lockoutOn ? date > lockoutOn : false;
}
