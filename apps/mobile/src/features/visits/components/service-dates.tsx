import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AccountRead } from "@/shared/api/generated";
import { KeyValueRow } from "@/shared/components";
import { getDateInZone } from "@/shared/lib/date-format";
import { countDaysBetween, type PlainDate } from "@/shared/lib/plain-date";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useFormatters } from "@/shared/lib/use-formatters";

export function ServiceDates({ account }: { account: AccountRead }): ReactElement {
  const { t } = useTranslation("visits");
  const { formatDate } = useFormatters();
  const today = getDateInZone(useCurrentMinute(), account.timeZone);
  const { nextServiceOn, lockoutOn } = account;

  function describeDeadline(deadline: PlainDate): string {
    const dayCount = countDaysBetween(today, deadline);
    const date = formatDate(deadline, "short");
    if (dayCount === 0) return t("deadline.today", { date });
    return t(dayCount > 0 ? "deadline.future" : "deadline.past", {
      date,
      count: Math.abs(dayCount),
    });
  }

  return (
    <>
      {nextServiceOn ? (
        <KeyValueRow label={t("list.nextService")} value={describeDeadline(nextServiceOn)} />
      ) : null}
      {lockoutOn ? (
        <KeyValueRow label={t("list.lockout")} value={describeDeadline(lockoutOn)} />
      ) : null}
    </>
  );
}
