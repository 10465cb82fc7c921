import type { Href } from "expo-router";

import type { HomeAccount } from "@/shared/api/generated";
import { getDateInZone, type Instant } from "@/shared/lib/date-format";
import { countDaysBetween, type PlainDate } from "@/shared/lib/plain-date";

export function countDaysUntil(date: PlainDate, account: HomeAccount, now: Instant): number {
  return countDaysBetween(getDateInZone(now, account.timeZone), date);
}

export function isBalanceOverdue(account: HomeAccount, now: Instant): boolean {
  const { balanceCents, nextDueDate } = account;
  return balanceCents > 0 && nextDueDate !== null && countDaysUntil(nextDueDate, account, now) < 0;
}

/** Opens booking with the earliest slot at the client's usual center already chosen. */
export function buildBookingHref({ id, visits }: HomeAccount): Href {
  const { offer, bookableKinds } = visits;
  return {
    pathname: "/book-visit",
    params: {
      accountId: id,
      kind: offer?.kind ?? bookableKinds[0],
      centerId: offer?.center.id,
      slotId: offer?.earliestSlot?.id,
    },
  };
}
