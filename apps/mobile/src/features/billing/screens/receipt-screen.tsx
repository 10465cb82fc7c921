import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaymentOutcome } from "../components/payment-outcome";

export function ReceiptScreen(): ReactElement {
  const { t } = useTranslation("billing");
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  return <PaymentOutcome key={paymentId} title={t("kinds.balance")} paymentId={paymentId} />;
}
