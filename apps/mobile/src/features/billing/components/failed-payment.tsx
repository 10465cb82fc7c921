import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PaymentDetail } from "@/shared/api/generated";
import { Button, ResultView } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";

import { describePaymentSource } from "../lib/card-text";
import { OutcomeScreen } from "./outcome-screen";
import { PaymentFacts } from "./payment-facts";

export type RetryHandler = (options: { shouldChangeCard: boolean }) => void;

interface FailedPaymentProps {
  title: string;
  payment: PaymentDetail;
  onRetry?: RetryHandler;
}

export function FailedPayment({ title, payment, onRetry }: FailedPaymentProps): ReactElement {
  const { t } = useTranslation("billing");
  const { t: commonT } = useTranslation();
  const reason = payment.failureReason ?? "processor_error";
  const isUnlockCode = payment.kind === "unlock_code";
  const isCardUnusable = reason === "card_expired" || reason === "card_blocked";

  function openForm(): void {
    const pathname = isUnlockCode ? "/unlock-code" : "/pay";
    router.replace({ pathname, params: { accountId: payment.accountId } });
  }

  const retryButtons = onRetry && (
    <>
      <Button
        label={t("failure.changeCard")}
        onPress={() => {
          onRetry({ shouldChangeCard: true });
        }}
      />
      {!isCardUnusable && (
        <Button
          variant="secondary"
          label={commonT("actions.retry")}
          onPress={() => {
            onRetry({ shouldChangeCard: false });
          }}
        />
      )}
    </>
  );

  return (
    <OutcomeScreen
      title={title}
      actions={
        retryButtons ?? (
          <Button label={t(isUnlockCode ? "unlock.get" : "balance.pay")} onPress={openForm} />
        )
      }
    >
      <ResultView
        status="failure"
        icon={CreditCard}
        title={t(reason === "processor_error" ? "failure.title" : "failure.declinedTitle")}
        message={t(`failure.messages.${reason}`, {
          card: describePaymentSource(payment, t),
          amount: formatMoney(payment.amountCents),
        })}
      >
        {!onRetry && <PaymentFacts payment={payment} />}
      </ResultView>
    </OutcomeScreen>
  );
}
