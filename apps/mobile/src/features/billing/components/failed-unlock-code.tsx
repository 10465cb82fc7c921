import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PaymentDetail } from "@/shared/api/generated";
import { ResultView } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";

import { OutcomeScreen } from "./outcome-screen";

export function FailedUnlockCode({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation("billing");
  return (
    <OutcomeScreen title={t("unlock.title")}>
      <ResultView
        status="failure"
        icon={KeyRound}
        title={t("unlock.failedTitle")}
        message={t(payment.amountCents > 0 ? "unlock.failedMessage" : "unlock.failedFreeMessage", {
          amount: formatMoney(payment.amountCents),
        })}
      />
    </OutcomeScreen>
  );
}
