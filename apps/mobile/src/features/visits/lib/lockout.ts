import type { AccountRead, AppointmentRead } from "@/shared/api/generated";
import { getDateInZone } from "@/shared/lib/date-format";
import { countDaysBetween, type PlainDate } from "@/shared/lib/plain-date";

import { isAfterLockout } from "./slot-calendar";

const WARNING_DAY_COUNT = 7;

export interface LockoutRisk {
  lockoutOn: PlainDate;
  /** Negative once `lockoutOn` has passed. */
  daysLeft: number;
  /** Whether a visit is booked, but for after `lockoutOn`. */
  hasLateVisit: boolean;
}

/** The risk of a lockout that is a week away or less, unless a visit is booked in time. */
export function getLockoutRisk(
  { lockoutOn, status, timeZone }: AccountRead,
  openVisits: readonly AppointmentRead[],
  now: number,
): LockoutRisk | undefined {
  if (!lockoutOn || (status !== "active" && status !== "suspended")) return undefined;
  const today = getDateInZone(now, timeZone);
  const daysLeft = countDaysBetween(today, lockoutOn);
  const visitDates = openVisits
    .map(({ startsAt }) => getDateInZone(startsAt, timeZone))
    .filter((date) => date >= today);
  const hasVisitInTime = visitDates.some((date) => !isAfterLockout(date, lockoutOn));
  if (daysLeft > WARNING_DAY_COUNT || hasVisitInTime) return undefined;
  return { lockoutOn, daysLeft, hasLateVisit: visitDates.length > 0 };
}
