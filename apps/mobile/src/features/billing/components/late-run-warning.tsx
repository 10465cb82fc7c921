import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSelectedAccount } from "@/shared/api/use-accounts";
import { Banner } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import type { PlainDate } from "@/shared/lib/plain-date";
import { useFormatters } from "@/shared/lib/use-formatters";

interface LateRunWarningProps {
  accountId: string;
  runOn: PlainDate;
}

/** Renders nothing unless the current balance is due before autopay runs on `runOn`. */
export function LateRunWarning({ accountId, runOn }: LateRunWarningProps): ReactElement | null {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const { account } = useSelectedAccount(accountId);
  if (!account?.nextDueDate || account.balanceCents <= 0 || account.nextDueDate >= runOn) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon={CalendarClock}
      title={t("autopay.lateTitle")}
      message={t("autopay.lateMessage", {
        amount: formatMoney(account.balanceCents),
        date: formatDate(account.nextDueDate, "short"),
      })}
    />
  );
}
