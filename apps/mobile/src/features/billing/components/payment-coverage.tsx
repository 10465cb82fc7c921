import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BalanceRead } from "@/shared/api/generated";
import { KeyValueRow, Section } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useFormatters } from "@/shared/lib/use-formatters";

import { allocatePayment } from "../lib/allocate-payment";

interface PaymentCoverageProps {
  balance: BalanceRead;
  amountCents: number;
}

export function PaymentCoverage({ balance, amountCents }: PaymentCoverageProps): ReactElement {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const remainingCents = balance.balanceCents - amountCents;

  return (
    <Section title={t("pay.covers")}>
      {allocatePayment(balance.openCharges, amountCents).map(
        ({ description, postedOn, coveredCents, unpaidCents }, index) => (
          <KeyValueRow
            key={index}
            label={postedOn ? `${description}, ${formatDate(postedOn, "short")}` : description}
            value={
              coveredCents < unpaidCents
                ? t("pay.partOf", {
                    part: formatMoney(coveredCents),
                    total: formatMoney(unpaidCents),
                  })
                : formatMoney(coveredCents)
            }
          />
        ),
      )}
      <KeyValueRow
        label={t(remainingCents < 0 ? "pay.creditAfter" : "pay.balanceAfter")}
        value={formatMoney(Math.abs(remainingCents))}
      />
    </Section>
  );
}
