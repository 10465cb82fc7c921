import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoAccountState } from "@/shared/accounts/no-account-state";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import { QueryState, Screen } from "@/shared/components";

import { NoteThread } from "../components/note-thread";

export function NotesScreen(): ReactElement {
  const { t } = useTranslation("notes");
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const { account, query } = useSelectedAccount(accountId);

  if (account) return <NoteThread key={account.id} accountId={account.id} />;

  return (
    <Screen title={t("title")}>
      <QueryState query={query}>{() => <NoAccountState routeAccountId={accountId} />}</QueryState>
    </Screen>
  );
}
