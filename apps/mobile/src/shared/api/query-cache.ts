import { createAction } from "@reduxjs/toolkit";
import type { CombinedState, EndpointDefinitions } from "@reduxjs/toolkit/query";
import { z } from "zod/v3";

// Android cannot read back a storage row over 2 MB, and encryption adds a third.
const MAX_CACHE_LENGTH = 600_000;

// What a client needs with no signal: Home, the unlock code and the visit. Each is a few kilobytes.
const ESSENTIAL_ENDPOINTS = ["getHome", "listAccounts", "getUnlockOffer", "getVisitOverview"];

const cachedQuerySchema = z.object({
  cacheKey: z.string(),
  endpointName: z.string(),
  originalArgs: z.unknown().optional(),
  data: z.unknown(),
  fulfilledTimeStamp: z.number(),
});

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

export const queryCacheSchema = z.array(cachedQuerySchema);

export type QueryCache = z.infer<typeof queryCacheSchema>;

export const guestCacheLoaded = createAction<{ queryCache?: QueryCache }>("guestCacheLoaded");

function keepFirstPage(data: unknown): unknown {
  const paged = pagedDataSchema.safeParse(data).data;
  return paged
    ? { pages: paged.pages.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) }
    : data;
}

function isEssential({ endpointName }: QueryCache[number]): boolean {
  return ESSENTIAL_ENDPOINTS.includes(endpointName);
}

/** Selects the essential results, then the latest others that fit. A list keeps its first page. */
export function buildQueryCache(queries: Record<string, object | undefined>): QueryCache {
  let remainingLength = MAX_CACHE_LENGTH;

  return Object.entries(queries)
    .flatMap(([cacheKey, query]) => cachedQuerySchema.safeParse({ ...query, cacheKey }).data ?? [])
    .map((query) => ({ ...query, data: keepFirstPage(query.data) }))
    .sort(
      (first, second) =>
        Number(isEssential(second)) - Number(isEssential(first)) ||
        second.fulfilledTimeStamp - first.fulfilledTimeStamp,
    )
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength && !isEssential(query)) return false;
      remainingLength -= length;
      return true;
    });
}

/** Tags are not restored: a query provides them again when it refetches on mount. */
export function toRehydratedState(
  cache: QueryCache = [],
): CombinedState<EndpointDefinitions, "home", "api"> {
  const queries = Object.fromEntries(
    cache.map(({ cacheKey, ...query }) => [cacheKey, { ...query, status: "fulfilled" }]),
  );
  const state: object = { queries, mutations: {}, provided: { tags: {}, keys: {} } };
  return state as CombinedState<EndpointDefinitions, "home", "api">;
}
