import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountCaption } from "@/shared/accounts/account-caption";
import { type BalanceRead, type LedgerEntryRead, useGetBalanceQuery } from "@/shared/api/generated";
import { AnimatedAmount, Badge, Button, EmptyState, OfflineLine, Text } from "@/shared/components";
import type { PlainDate } from "@/shared/lib/plain-date";
import { useFormatters } from "@/shared/lib/use-formatters";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { AccountGate } from "../components/account-gate";
import { AmountSkeleton } from "../components/amount-skeleton";
import { LedgerRow } from "../components/ledger-row";
import { MonthListScreen } from "../components/month-list-screen";
import { useLedgerPagesInfiniteQuery } from "../lib/billing-api";

function getEntryDate(entry: LedgerEntryRead): PlainDate {
  return entry.postedOn;
}

export function BalanceScreen(): ReactElement {
  const { t } = useTranslation("billing");
  return (
    <AccountGate title={t("balance.title")}>
      {(accountId) => <Ledger accountId={accountId} />}
    </AccountGate>
  );
}

function Ledger({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation("billing");
  const isOnline = useIsOnline();
  const balanceQuery = useGetBalanceQuery({ accountId });
  const ledgerQuery = useLedgerPagesInfiniteQuery({ accountId });
  const balance = balanceQuery.currentData;

  return (
    <MonthListScreen
      title={t("balance.title")}
      query={ledgerQuery}
      getDate={getEntryDate}
      renderItem={(entry) => <LedgerRow entry={entry} isRunningTotalShown />}
      onRefresh={() => Promise.all([balanceQuery.refetch(), ledgerQuery.refetch()])}
      listHeader={
        <>
          <AccountCaption accountId={accountId} />
          <OfflineLine updatedAt={ledgerQuery.fulfilledTimeStamp} />
          {balanceQuery.isLoading && <AmountSkeleton />}
          {balance && <BalanceSummary balance={balance} />}
        </>
      }
      empty={
        <EmptyState
          icon={ReceiptText}
          title={t("balance.emptyTitle")}
          message={t("balance.emptyMessage")}
        />
      }
      footer={
        (balance?.balanceCents ?? 0) > 0 && (
          <Button
            label={t("balance.pay")}
            isDisabled={!isOnline}
            onPress={() => {
              router.navigate({ pathname: "/pay", params: { accountId } });
            }}
          />
        )
      }
    />
  );
}

function BalanceSummary({ balance }: { balance: BalanceRead }): ReactElement {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const { balanceCents, nextDueDate, pendingPaymentId } = balance;

  return (
    <View className="items-center gap-1">
      <Text variant="bodyMedium" tone="secondary">
        {t(balanceCents < 0 ? "balance.credit" : "balance.due")}
      </Text>
      <AnimatedAmount cents={Math.abs(balanceCents)} />
      <View className="flex-row flex-wrap justify-center gap-2">
        {nextDueDate && balanceCents > 0 && (
          <Badge label={t("balance.dueOn", { date: formatDate(nextDueDate, "short") })} />
        )}
        {pendingPaymentId && <Badge tone="warning" label={t("balance.paymentPending")} />}
      </View>
    </View>
  );
}
