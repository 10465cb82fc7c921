import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PaymentDetail } from "@/shared/api/generated";
import { KeyValueRow, Section } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useFormatters } from "@/shared/lib/use-formatters";

import { describePaymentSource } from "../lib/card-text";

export function PaymentFacts({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation("billing");
  const { formatInstant } = useFormatters();
  const { balanceAfterCents, refundedAt, status } = payment;

  return (
    <Section>
      <KeyValueRow
        label={t("receipt.date")}
        value={formatInstant(payment.createdAt, "dateTimeWithZone")}
      />
      {payment.kind !== "balance" && (
        <KeyValueRow label={t("receipt.kind")} value={t(`kinds.${payment.kind}`)} />
      )}
      <KeyValueRow
        label={t(status === "failed" ? "receipt.card" : "receipt.paidWith")}
        value={describePaymentSource(payment, t)}
      />
      <KeyValueRow label={t("receipt.account")} value={payment.accountNumber} />
      <KeyValueRow
        label={t(status === "failed" ? "receipt.reference" : "receipt.confirmation")}
        value={payment.confirmationNumber}
      />
      {refundedAt && (
        <KeyValueRow label={t("statuses.refunded")} value={formatInstant(refundedAt, "medium")} />
      )}
      {status === "succeeded" && balanceAfterCents !== null && (
        <KeyValueRow
          label={t(balanceAfterCents < 0 ? "balance.credit" : "receipt.newBalance")}
          value={formatMoney(Math.abs(balanceAfterCents))}
        />
      )}
    </Section>
  );
}
