import { buildQueryCache } from "./query-cache";

function buildQuery(data: unknown, fulfilledTimeStamp = 1) {
  return { endpointName: "listNotes", data, fulfilledTimeStamp };
}

test("the oldest result is left out when the cache is too large", () => {
  const text = "x".repeat(400_000);

  const cache = buildQueryCache({ older: buildQuery(text, 1), newer: buildQuery(text, 2) });

  expect(cache.map(({ cacheKey }) => cacheKey)).toEqual(["newer"]);
});

test.each(["getHome", "listAccounts", "getUnlockOffer", "getVisitOverview"])(
  "an old result of %s is kept in preference to a newer one",
  (endpointName) => {
    const text = "x".repeat(400_000);

    const cache = buildQueryCache({
      essential: { ...buildQuery(text, 1), endpointName },
      newer: buildQuery(text, 2),
    });

    expect(cache.map(({ cacheKey }) => cacheKey)).toEqual(["essential"]);
  },
);

test("only the first page of a list is kept", () => {
  const cache = buildQueryCache({ list: buildQuery({ pages: [1, 2], pageParams: [null, "a"] }) });

  expect(cache[0]?.data).toEqual({ pages: [1], pageParams: [null] });
});

test("a query that never succeeded is left out", () => {
  expect(buildQueryCache({ pending: { endpointName: "listNotes" } })).toEqual([]);
});
