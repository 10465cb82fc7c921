import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PaymentDetail } from "@/shared/api/generated";
import { HelpLine, ResultView, Screen } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";

export function FailedUnlockCode({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation("billing");
  return (
    <Screen title={t("unlock.title")} leading="close" footer={<HelpLine />}>
      <ResultView
        status="failure"
        icon={KeyRound}
        title={t("unlock.failedTitle")}
        message={t("unlock.failedMessage", { amount: formatMoney(payment.amountCents) })}
      />
    </Screen>
  );
}
