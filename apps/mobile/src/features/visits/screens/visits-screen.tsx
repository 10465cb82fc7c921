import { skipToken } from "@reduxjs/toolkit/query";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { InboxBell } from "@/features/inbox";
import { AccountChips } from "@/shared/accounts/account-chips";
import { NoAccountState } from "@/shared/accounts/no-account-state";
import { useGetVisitOverviewQuery } from "@/shared/api/generated";
import { buildPagingProps, getKeysetItems } from "@/shared/api/keyset";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import { ListScreen, OfflineLine, QueryState, Section } from "@/shared/components";

import { useVisitPagesInfiniteQuery } from "../api";
import { AccountVisits } from "../components/account-visits";
import { PastVisitRow } from "../components/past-visit-row";
import { VisitsSkeleton } from "../components/visits-skeleton";
import { useVisitText } from "../lib/use-visit-text";

export function VisitsScreen(): ReactElement {
  const { t } = useTranslation(["visits", "common"]);
  const { getVisitTitle } = useVisitText();
  const { account, selectAccount, query: accountsQuery } = useSelectedAccount();
  useLinkedAccount(selectAccount);

  const overviewQuery = useGetVisitOverviewQuery(account ? { accountId: account.id } : skipToken);
  const pastQuery = useVisitPagesInfiniteQuery(
    account ? { accountId: account.id, isOpen: false } : skipToken,
  );
  const pastVisits = getKeysetItems(pastQuery.currentData);
  const activeQueries = account ? [accountsQuery, overviewQuery, pastQuery] : [accountsQuery];

  const listHeader = (
    <>
      <OfflineLine updatedAt={overviewQuery.fulfilledTimeStamp} />
      <AccountChips />
      {account ? (
        <QueryState query={overviewQuery} skeleton={<VisitsSkeleton />}>
          {(overview) => <AccountVisits account={account} overview={overview} />}
        </QueryState>
      ) : (
        <QueryState query={accountsQuery} skeleton={<VisitsSkeleton />}>
          {() => <NoAccountState />}
        </QueryState>
      )}
      {pastVisits.length > 0 && <Section title={t("list.pastTitle")} />}
    </>
  );

  return (
    <ListScreen
      variant="tab"
      title={t("common:tabs.visits")}
      headerRight={<InboxBell />}
      listHeader={listHeader}
      items={pastVisits}
      getKey={({ id }) => id}
      renderItem={(visit) => <PastVisitRow visit={visit} title={getVisitTitle(visit)} />}
      onRefresh={() => Promise.all(activeQueries.map(async (query) => query.refetch()))}
      {...buildPagingProps(pastQuery)}
    />
  );
}

/** A tab keeps its parameters, so a link's account is selected once and then cleared. */
function useLinkedAccount(selectAccount: (accountId: string) => void): void {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  useEffect(() => {
    if (!accountId) return;
    selectAccount(accountId);
    router.setParams({ accountId: undefined });
  }, [accountId, selectAccount]);
}
