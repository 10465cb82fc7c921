import type { TypedUseQueryHookResult } from "@reduxjs/toolkit/query/react";
import { useCallback, useMemo } from "react";

import { useAppDispatch, useAppSelector } from "@/shared/store/hooks";
import { accountSelected } from "@/shared/store/selected-account-slice";

import type { BaseQuery } from "./base-api";
import { type AccountRead, type ListAccountsApiResponse, useListAccountsQuery } from "./generated";

type AccountsQuery = TypedUseQueryHookResult<ListAccountsApiResponse, void, BaseQuery>;

interface Accounts {
  /** The user's accounts, without the draft of an unfinished enrollment. */
  accounts: AccountRead[];
  query: AccountsQuery;
}

interface SelectedAccount extends Accounts {
  /** Undefined while the accounts load, and for a user who has none. */
  account: AccountRead | undefined;
  selectAccount: (accountId: string) => void;
}

export function useAccounts(): Accounts {
  const query = useListAccountsQuery();
  const accounts = useMemo(
    () => query.data?.items.filter(({ status }) => status !== "enrolling") ?? [],
    [query.data],
  );
  return { accounts, query };
}

/** The stored choice alone, for a screen that gets its accounts from another response. */
export function useSelectedAccountId(): [string | null, (accountId: string) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => state.selectedAccountId),
    useCallback((accountId) => void dispatch(accountSelected(accountId)), [dispatch]),
  ];
}

/**
 * The account that the app is showing. `routeAccountId`, from a link, takes precedence and has no
 * fallback, so that a stale link never acts on another account.
 */
export function useSelectedAccount(routeAccountId?: string): SelectedAccount {
  const { accounts, query } = useAccounts();
  const [selectedAccountId, selectAccount] = useSelectedAccountId();

  const account = routeAccountId
    ? accounts.find(({ id }) => id === routeAccountId)
    : (accounts.find(({ id }) => id === selectedAccountId) ?? accounts[0]);
  return { account, accounts, query, selectAccount };
}
