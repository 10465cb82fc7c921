import type { TypedUseQueryHookResult } from "@reduxjs/toolkit/query/react";

import type { BaseQuery } from "@/shared/api/base-api";
import { api, type HomeRead, useGetHomeQuery } from "@/shared/api/generated";

const POLLING_INTERVAL_MS = 5000;

/** Polls while a payment or an unlock code is in progress, so that its result shows by itself. */
export function useHomeQuery(): TypedUseQueryHookResult<HomeRead, void, BaseQuery> {
  const { data } = api.endpoints.getHome.useQueryState();
  const isInProgress = data?.accounts.some(
    ({ billing }) => billing.pendingPayment !== null || billing.unlockCode?.status === "issuing",
  );
  return useGetHomeQuery(undefined, {
    pollingInterval: isInProgress ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
}
