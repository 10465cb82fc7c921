import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoAccountState } from "@/shared/accounts/no-account-state";
import { useListFormsQuery } from "@/shared/api/generated";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import { OfflineLine, QueryState, Screen, Text } from "@/shared/components";

import { FormList } from "../components/form-list";

export function FormsScreen(): ReactElement {
  const { t } = useTranslation("forms");
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const { account, query } = useSelectedAccount(accountId);
  if (account) return <AccountForms accountId={account.id} />;

  return (
    <Screen title={t("title")} onRefresh={query.refetch}>
      <QueryState query={query}>{() => <NoAccountState routeAccountId={accountId} />}</QueryState>
    </Screen>
  );
}

function AccountForms({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation("forms");
  const query = useListFormsQuery({ accountId });

  return (
    <Screen title={t("title")} onRefresh={query.refetch}>
      <OfflineLine updatedAt={query.fulfilledTimeStamp} />
      <Text tone="secondary">{t("intro")}</Text>
      <FormList accountId={accountId} />
    </Screen>
  );
}
