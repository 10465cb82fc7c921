import { router, useLocalSearchParams } from "expo-router";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSelectedAccount } from "@/shared/api/use-accounts";
import { EmptyState, QueryState, Screen } from "@/shared/components";

import { NoteThread } from "../components/note-thread";

export function NotesScreen(): ReactElement {
  const { t } = useTranslation(["notes", "common"]);
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const { account, accounts, query } = useSelectedAccount(accountId);

  if (account) {
    const accountLabel = t("account", {
      program: t(`common:programTypes.${account.programType}`),
      accountNumber: account.accountNumber,
    });
    return (
      <NoteThread
        key={account.id}
        accountId={account.id}
        accountLabel={accounts.length > 1 ? accountLabel : undefined}
      />
    );
  }

  return (
    <Screen title={t("title")}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={NotebookPen}
            title={t("noAccount.title")}
            message={t("noAccount.message")}
            action={{ label: t("noAccount.action"), onPress: () => router.navigate("/home") }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
