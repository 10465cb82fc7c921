import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/shared/api/errors";
import { Button, ResultView } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import type { CardChoice } from "../lib/use-card-choice";
import type { Charge } from "../lib/use-charge";
import { OutcomeScreen } from "./outcome-screen";
import { PaymentOutcome } from "./payment-outcome";

interface ChargeProgressProps extends PropsWithChildren {
  title: string;
  charge: Charge;
  cardChoice: CardChoice;
}

/** Shows `children`, the form, until a charge is sent, and from then on what became of it. */
export function ChargeProgress({
  title,
  charge,
  cardChoice,
  children,
}: ChargeProgressProps): ReactNode {
  const { t } = useTranslation(["billing", "common"]);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { state } = charge;

  if (state.step === "editing") return children;

  if (state.step === "submitted") {
    return (
      <PaymentOutcome
        title={title}
        paymentId={state.paymentId}
        onRetry={({ shouldChangeCard }) => {
          charge.dismiss(state.paymentId);
          cardChoice.setIsPickerOpen(shouldChangeCard);
        }}
      />
    );
  }

  return (
    <OutcomeScreen
      title={title}
      actions={
        <Button
          label={t("common:actions.retry")}
          isDisabled={!isOnline}
          onPress={() => charge.submit(state.request)}
        />
      }
    >
      <ResultView
        status="waiting"
        title={t("unconfirmed.title")}
        message={t("unconfirmed.message", { cause: getErrorMessage(state.error) })}
      />
    </OutcomeScreen>
  );
}
