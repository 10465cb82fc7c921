import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetBalanceQuery } from "@/shared/api/generated";
import { EmptyState, QueryState, Screen } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";

import { AccountGate } from "../components/account-gate";
import { AmountSkeleton } from "../components/amount-skeleton";
import { ChargeProgress } from "../components/charge-progress";
import { type AmountEntry, PayForm } from "../components/pay-form";
import { useCardChoice } from "../lib/use-card-choice";
import { useCharge } from "../lib/use-charge";

export function PayScreen(): ReactElement {
  const { t } = useTranslation("billing");
  return (
    <AccountGate title={t("pay.title")}>
      {(accountId) => <PayFlow accountId={accountId} />}
    </AccountGate>
  );
}

function PayFlow({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation("billing");
  const query = useGetBalanceQuery({ accountId });
  const charge = useCharge(`payment:${accountId}`, query);
  const cardChoice = useCardChoice();
  // Held here so that the amount outlives the form while a failed payment is shown.
  const [entry, setEntry] = useState<AmountEntry>({ choice: "full" });
  const balance = query.currentData;

  return (
    <ChargeProgress title={t("pay.title")} charge={charge} cardChoice={cardChoice}>
      {balance && balance.balanceCents > 0 ? (
        <PayForm
          balance={balance}
          entry={entry}
          onChangeEntry={setEntry}
          charge={charge}
          cardChoice={cardChoice}
        />
      ) : (
        <Screen title={t("pay.title")}>
          <QueryState query={query} skeleton={<AmountSkeleton />}>
            {({ balanceCents }) => (
              <EmptyState
                icon={Check}
                tone="success"
                title={t("pay.nothingDueTitle")}
                message={t(balanceCents < 0 ? "pay.creditMessage" : "pay.nothingDueMessage", {
                  amount: formatMoney(-balanceCents),
                })}
                action={{
                  label: t("pay.viewBalance"),
                  onPress: () => {
                    router.replace({ pathname: "/balance", params: { accountId } });
                  },
                }}
              />
            )}
          </QueryState>
        </Screen>
      )}
    </ChargeProgress>
  );
}
