import { router, useLocalSearchParams } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSelectedAccount } from "@/shared/api/use-accounts";
import { EmptyState, QueryState, Screen } from "@/shared/components";

interface AccountGateProps {
  title: string;
  children: (accountId: string) => ReactElement;
}

/** Renders a screen for the route's account or, if the route names none, for the selected one. */
export function AccountGate({ title, children }: AccountGateProps): ReactElement {
  const { t } = useTranslation("billing");
  const params = useLocalSearchParams<{ accountId?: string }>();
  const { account, query } = useSelectedAccount();
  const accountId = params.accountId ?? account?.id;

  if (accountId) return <Fragment key={accountId}>{children(accountId)}</Fragment>;
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={Wallet}
            title={t("noAccount.title")}
            message={t("noAccount.message")}
            action={{
              label: t("noAccount.action"),
              onPress: () => {
                router.replace("/");
              },
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
