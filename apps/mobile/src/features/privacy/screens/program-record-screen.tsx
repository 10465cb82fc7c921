import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoAccountState } from "@/shared/accounts/no-account-state";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import { QueryState, Screen } from "@/shared/components";

import { RecordForm } from "../components/record-form";

export function ProgramRecordScreen(): ReactElement {
  const { t } = useTranslation("privacy");
  const { account, accounts, query } = useSelectedAccount();

  if (account) return <RecordForm accounts={accounts} initialAccount={account} />;
  return (
    <Screen title={t("record.title")}>
      <QueryState query={query}>{() => <NoAccountState />}</QueryState>
    </Screen>
  );
}
