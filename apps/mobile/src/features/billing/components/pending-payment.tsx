import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PaymentDetail } from "@/shared/api/generated";
import { Button, goBack, ResultView, Screen } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { OutcomeScreen } from "./outcome-screen";

interface PendingPaymentProps {
  title: string;
  payment: PaymentDetail;
  hasTimedOut: boolean;
  onCheck: () => unknown;
}

export function PendingPayment({
  title,
  payment,
  hasTimedOut,
  onCheck,
}: PendingPaymentProps): ReactElement {
  const { t } = useTranslation(["billing", "common"]);
  const isOnline = useIsOnline();
  const amount = formatMoney(payment.amountCents);

  if (isOnline && !hasTimedOut) {
    return (
      <Screen title={title} leading="close">
        <ResultView
          status="pending"
          title={t(payment.unlockCode ? "pending.issuingTitle" : "pending.title")}
          amount={amount}
          message={t("pending.message")}
        />
      </Screen>
    );
  }

  return (
    <OutcomeScreen
      title={title}
      actions={
        <>
          <Button
            variant="secondary"
            label={t("pending.check")}
            isDisabled={!isOnline}
            onPress={onCheck}
          />
          <Button label={t("common:actions.done")} onPress={goBack} />
        </>
      }
    >
      <ResultView
        status="waiting"
        title={t("pending.slowTitle")}
        amount={amount}
        message={t("pending.slowMessage")}
      />
    </OutcomeScreen>
  );
}
