import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";

import { sessionStarted } from "@/shared/store/session-slice";

import type { ApiError } from "./errors";
import type { HttpClient } from "./http-client";
import { guestCacheLoaded, toRehydratedState } from "./query-cache";

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
  headers?: Record<string, string | null | undefined>;
}

export type BaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;

const sendRequest: BaseQuery = ({ body, ...request }, { extra, signal }) =>
  (extra as { http: HttpClient }).http.send({ ...request, data: body, signal });

/** The generated endpoints are injected into this API. Screens draw from its cache and refetch. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  tagTypes: ["home"],
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    sessionStarted.match(action) || guestCacheLoaded.match(action)
      ? toRehydratedState(action.payload.queryCache)
      : undefined,
});
