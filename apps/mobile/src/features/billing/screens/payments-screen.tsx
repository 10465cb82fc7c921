import ReceiptText from "lucide-react-native/icons/receipt-text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { InboxBell } from "@/features/inbox";
import { AccountChips } from "@/shared/accounts/account-chips";
import { api, type PaymentRead } from "@/shared/api/generated";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import { EmptyState, OfflineLine, Section, SelectSheet } from "@/shared/components";
import { getDateInZone } from "@/shared/lib/date-format";
import type { PlainDate } from "@/shared/lib/plain-date";
import { useAppDispatch } from "@/shared/store/hooks";

import { BalanceHeader } from "../components/balance-header";
import { BillingOverview } from "../components/billing-overview";
import { MonthListScreen } from "../components/month-list-screen";
import { PaymentRow } from "../components/payment-row";
import { usePaymentPagesInfiniteQuery } from "../lib/billing-api";

const ALL_ACCOUNTS = "all";

function getPaymentDate(payment: PaymentRead): PlainDate {
  return getDateInZone(payment.createdAt);
}

export function PaymentsScreen(): ReactElement {
  const { t } = useTranslation(["billing", "common"]);
  const dispatch = useAppDispatch();
  const { account: selectedAccount, accounts } = useSelectedAccount();
  const [filter, setFilter] = useState(ALL_ACCOUNTS);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterAccount = accounts.find(({ id }) => id === filter);
  const query = usePaymentPagesInfiniteQuery({ accountId: filterAccount?.id });
  const hasSeveralAccounts = accounts.length > 1;

  const filterAction = {
    label: filterAccount?.accountNumber ?? t("history.allAccounts"),
    onPress: () => {
      setIsFilterOpen(true);
    },
  };

  return (
    <>
      <MonthListScreen
        variant="tab"
        title={t("common:tabs.payments")}
        headerRight={<InboxBell />}
        query={query}
        getDate={getPaymentDate}
        renderItem={(payment) => (
          <PaymentRow payment={payment} isAccountShown={hasSeveralAccounts && !filterAccount} />
        )}
        onRefresh={() => {
          dispatch(api.util.invalidateTags(["accounts", "autopay", "paymentMethods"]));
          return query.refetch();
        }}
        listHeader={
          <>
            <OfflineLine updatedAt={query.fulfilledTimeStamp} />
            <AccountChips />
            {selectedAccount && <BalanceHeader account={selectedAccount} />}
            <BillingOverview account={selectedAccount} />
            <Section
              title={t("history.title")}
              action={hasSeveralAccounts ? filterAction : undefined}
            />
          </>
        }
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t("history.emptyTitle")}
            message={t("history.emptyMessage")}
          />
        }
      />
      <SelectSheet
        title={t("history.filter")}
        isOpen={isFilterOpen}
        onClose={() => {
          setIsFilterOpen(false);
        }}
        options={[
          { value: ALL_ACCOUNTS, label: t("history.allAccounts") },
          ...accounts.map(({ id, programType, accountNumber }) => ({
            value: id,
            label: t(`common:programTypes.${programType}`),
            subtitle: accountNumber,
          })),
        ]}
        value={filterAccount?.id ?? ALL_ACCOUNTS}
        onChange={setFilter}
      />
    </>
  );
}
