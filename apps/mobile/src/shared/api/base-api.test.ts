import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { launchStore } from "../../../test/launch-store";
import { buildNetworkFailure, buildPage, mockApi } from "../../../test/server";
import { api } from "./generated";
import { buildKeysetQuery, type Cursor, getKeysetItems } from "./keyset";

const { getHome, listAccounts, setLanguage } = api.endpoints;

test("a launch with no network reads the cache and its update time", async () => {
  const firstRun = await launchStore();
  const { data, fulfilledTimeStamp } = await firstRun.store.dispatch(listAccounts.initiate());
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContain("user.user-1.queryCache"),
  );
  mockApi("GET /accounts", buildNetworkFailure);

  const { store } = await launchStore();

  expect(
    await store.dispatch(listAccounts.initiate(undefined, { forceRefetch: true })),
  ).toMatchObject({ data, fulfilledTimeStamp, isError: true });
});

test("an invalidated result that no screen shows stays readable", async () => {
  const { store } = await launchStore();
  await store.dispatch(listAccounts.initiate(undefined, { subscribe: false }));

  store.dispatch(api.util.invalidateTags(["accounts"]));

  expect(listAccounts.select()(store.getState()).data).toBeDefined();
});

test("a successful write refreshes Home", async () => {
  const homeRequests = mockApi("GET /home");
  mockApi("PUT /me/language");
  const { store } = await launchStore();
  await store.dispatch(getHome.initiate());

  await store.dispatch(setLanguage.initiate({ languageChange: { language: "es" } }));

  await waitFor(() => expect(homeRequests).toHaveLength(2));
});

test("a keyset list sends its filter and follows the cursor", async () => {
  const requests = mockApi("GET /rows", ({ url }) =>
    url.searchParams.has("cursor") ? buildPage(["b"]) : buildPage(["a"], "next"),
  );
  const { rows } = api.injectEndpoints({
    endpoints: (build) => ({
      rows: build.infiniteQuery<{ items: string[] }, object, Cursor>(buildKeysetQuery("/rows")),
    }),
  }).endpoints;
  const { store } = await launchStore();
  await store.dispatch(rows.initiate({ accountId: "1" }));

  const { data } = await store.dispatch(
    rows.initiate({ accountId: "1" }, { direction: "forward" }),
  );

  expect(getKeysetItems(data)).toEqual(["a", "b"]);
  expect(requests.map(({ url }) => url.search)).toEqual([
    "?accountId=1",
    "?accountId=1&cursor=next",
  ]);
});
