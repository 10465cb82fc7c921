import type { TypedUseQueryHookResult } from "@reduxjs/toolkit/query/react";

import type { BaseQuery } from "./base-api";
import { api, type HomeRead, useGetHomeQuery } from "./generated";

const POLLING_INTERVAL_MS = 5000;

/** Polls while a payment or an unlock code is in progress, so that its result shows by itself. */
export function useHomeQuery(): TypedUseQueryHookResult<HomeRead, void, BaseQuery> {
  const { data, requestId } = api.endpoints.getHome.useQueryState();
  const isInProgress = data?.accounts.some(
    ({ billing }) => billing.pendingPayment !== null || billing.unlockCode?.status === "issuing",
  );
  // A stored result has no `requestId`. With no accounts, enrollment came between start and Home.
  const isFetchedByStartRoute = requestId !== undefined && Boolean(data?.accounts.length);
  return useGetHomeQuery(undefined, {
    pollingInterval: isInProgress ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: !isFetchedByStartRoute,
  });
}
