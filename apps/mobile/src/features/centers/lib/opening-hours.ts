import type { CenterRead } from "@/shared/api/generated";
import { getDateInZone, getTimeInZone } from "@/shared/lib/date-format";
import { addCalendarDays, type PlainDate, toUtcDate } from "@/shared/lib/plain-date";

type Schedule = Pick<CenterRead, "hours" | "closedDates" | "timeZone">;

/** Wall-clock times in the center's zone, as "09:00:00". */
export type Period = { opensAt: string; closesAt: string };

export type OpeningStatus =
  | { kind: "open"; closesAt: string }
  | { kind: "opensLater"; opensAt: string; date: PlainDate; dayOffset: number }
  | { kind: "closed" };

/** Consecutive ISO weekdays that share their periods. */
export type WeekdayRange = { firstWeekday: number; lastWeekday: number; periods: Period[] };

const LOOKAHEAD_DAY_COUNT = 14;

function getPeriods(hours: Schedule["hours"], weekday: number): Period[] {
  return hours
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .map(({ opensAt, closesAt }) => ({ opensAt, closesAt }))
    .sort((first, second) => first.opensAt.localeCompare(second.opensAt));
}

/** Whether the center is open at `now`, in epoch milliseconds, and when that changes. */
export function getOpeningStatus(
  { hours, closedDates, timeZone }: Schedule,
  now: number,
): OpeningStatus {
  const today = getDateInZone(now, timeZone);
  const time = getTimeInZone(now, timeZone);

  for (let dayOffset = 0; dayOffset < LOOKAHEAD_DAY_COUNT; dayOffset += 1) {
    const date = addCalendarDays(today, dayOffset);
    const isoWeekday = toUtcDate(date).getUTCDay() || 7;
    const period = getPeriods(hours, isoWeekday).find(
      ({ closesAt }) => dayOffset > 0 || time < closesAt,
    );
    if (!period || closedDates.includes(date)) continue;
    return dayOffset === 0 && period.opensAt <= time
      ? { kind: "open", closesAt: period.closesAt }
      : { kind: "opensLater", opensAt: period.opensAt, date, dayOffset };
  }
  return { kind: "closed" };
}

/** The week from Monday to Sunday. A range without periods is closed. */
export function groupWeekdays(hours: Schedule["hours"]): WeekdayRange[] {
  const ranges: WeekdayRange[] = [];
  for (let weekday = 1; weekday <= 7; weekday += 1) {
    const periods = getPeriods(hours, weekday);
    const previous = ranges.at(-1);
    if (previous && JSON.stringify(previous.periods) === JSON.stringify(periods)) {
      previous.lastWeekday = weekday;
    } else {
      ranges.push({ firstWeekday: weekday, lastWeekday: weekday, periods });
    }
  }
  return ranges;
}
