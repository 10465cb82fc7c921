import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AlertBanner, InboxBell, PushPrompt } from "@/features/inbox";
import { NoAccountState } from "@/shared/accounts/no-account-state";
import { useSelectedAccountId } from "@/shared/api/use-accounts";
import { useHomeQuery } from "@/shared/api/use-home-query";
import { OfflineLine, QueryState, Screen } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { AccountSwitcher } from "../components/account-switcher";
import { AccountWarning } from "../components/account-warning";
import { BalanceSummary } from "../components/balance-summary";
import { HomeSkeleton } from "../components/home-skeleton";
import { LatestActivity } from "../components/latest-activity";
import { ProgressCard } from "../components/progress-card";
import { QuickActions } from "../components/quick-actions";
import { StaleBanner } from "../components/stale-banner";
import { UpNextSection } from "../components/up-next-section";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation("home");
  const query = useHomeQuery();
  const isOnline = useIsOnline();
  const [selectedId, selectAccount] = useSelectedAccountId();
  const { data: home, fulfilledTimeStamp: updatedAt } = query;
  const account = home?.accounts.find(({ id }) => id === selectedId) ?? home?.accounts[0];

  return (
    <Screen
      variant="tab"
      title={t("title")}
      header={
        home &&
        account && <AccountSwitcher home={home} account={account} onSelect={selectAccount} />
      }
      headerRight={<InboxBell />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<HomeSkeleton />}>
        {({ accounts, inbox }) => (
          <>
            <AlertBanner alerts={inbox.alerts} />
            <OfflineLine updatedAt={updatedAt} />
            {isOnline && query.isError && updatedAt !== undefined && (
              <StaleBanner updatedAt={updatedAt} onRetry={query.refetch} />
            )}
            {account ? (
              <>
                <AccountWarning account={account} />
                <BalanceSummary account={account} />
                <QuickActions account={account} />
                <ProgressCard account={account} />
                <UpNextSection
                  account={account}
                  allAccounts={accounts}
                  onSelectAccount={selectAccount}
                />
                <LatestActivity account={account} />
                <PushPrompt />
              </>
            ) : (
              <NoAccountState />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
