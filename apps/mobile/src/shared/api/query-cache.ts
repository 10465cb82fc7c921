import type { CombinedState, EndpointDefinitions } from "@reduxjs/toolkit/query";
import { z } from "zod";

// Android cannot read back a storage row over 2 MB, and encryption adds a third.
const MAX_CACHE_LENGTH = 600_000;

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

function keepFirstPage(data: unknown): unknown {
  const paged = pagedDataSchema.safeParse(data).data;
  return paged
    ? { pages: paged.pages.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) }
    : data;
}

/** Selects the most recently fetched results that fit in storage, and the first page of a list. */
export function buildQueryCache(queries: Record<string, object | undefined>): QueryCache {
  let remainingLength = MAX_CACHE_LENGTH;

  return Object.entries(queries)
    .flatMap(([cacheKey, query]) => cachedQuerySchema.safeParse({ ...query, cacheKey }).data ?? [])
    .map((query) => ({ ...query, data: keepFirstPage(query.data) }))
    .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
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
