import type { AccountRead, AppointmentRead } from "@/shared/api/generated";
import { getDateInZone } from "@/shared/lib/date-format";
import { countDaysBetween, type PlainDate } from "@/shared/lib/plain-date";

import { isAfterLockout } from "./slot-calendar";

const WARNING_DAY_COUNT = 7;

interface LockoutRisk {
  lockoutOn: PlainDate;
  /** Negative once `lockoutOn` has passed. */
  daysLeft: number;
}

/** The risk of a lockout that is a week away or less, unless a visit is booked in time. */
export function getLockoutRisk(
  { lockoutOn, status, timeZone }: AccountRead,
  openVisits: readonly AppointmentRead[],
  now: number,
): LockoutRisk | undefined {
  if (!lockoutOn || status !== "active") return undefined;
  const today = getDateInZone(now, timeZone);
  const daysLeft = countDaysBetween(today, lockoutOn);
  const hasVisitInTime = openVisits
    .map(({ startsAt }) => getDateInZone(startsAt, timeZone))
    .some((date) => date >= today && !isAfterLockout(date, lockoutOn));
  return daysLeft > WARNING_DAY_COUNT || hasVisitInTime ? undefined : { lockoutOn, daysLeft };
}
