import { useLocalSearchParams } from "expo-router";
import { Fragment, type ReactElement } from "react";

import { NoAccountState } from "@/shared/accounts/no-account-state";
import { useSelectedAccount } from "@/shared/api/use-accounts";
import { QueryState, Screen } from "@/shared/components";

interface AccountGateProps {
  title: string;
  children: (accountId: string) => ReactElement;
}

/** Renders a screen for the route's account or, if the route names none, for the selected one. */
export function AccountGate({ title, children }: AccountGateProps): ReactElement {
  const params = useLocalSearchParams<{ accountId?: string }>();
  const { account, query } = useSelectedAccount();
  const accountId = params.accountId ?? account?.id;

  if (accountId) return <Fragment key={accountId}>{children(accountId)}</Fragment>;
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => <NoAccountState />}</QueryState>
    </Screen>
  );
}
