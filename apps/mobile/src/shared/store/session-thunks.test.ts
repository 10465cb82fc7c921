import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { api } from "@/shared/api/generated";

import { launchStore, TEST_SESSION } from "../../../test/launch-store";
import { buildPage, buildRefusal, mockApi } from "../../../test/server";
import { deviceChanged } from "./device-slice";
import { draftSaved } from "./drafts-slice";
import { discardQueryCache, signOut, startSession } from "./session-thunks";

const OTHER_SESSION = { userId: "user-2", token: "token-2" };
const { listAccounts } = api.endpoints;

async function launchWithDraft() {
  const app = await launchStore();
  app.store.dispatch(draftSaved({ key: "note", value: "My car is in the shop." }));
  await app.flushStorage();
  return app;
}

async function launchWithDraftAndExpire() {
  const app = await launchWithDraft();
  mockApi("GET /accounts", buildRefusal(401, "unauthenticated", "Sign in again."));
  await app.store.dispatch(listAccounts.initiate());
  return app;
}

test("a session and its drafts survive a restart", async () => {
  const { adapters } = await launchWithDraft();

  const { store } = await launchStore({ adapters, session: null });

  expect(store.getState().session.current).toEqual(TEST_SESSION);
  expect(store.getState().drafts).toEqual({ note: "My car is in the shop." });
});

test("app storage holds neither the token nor a draft's text", async () => {
  await launchWithDraft();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toMatch(/token-1|My car/);
});

test("a token left in the keychain by an earlier install is discarded", async () => {
  const { adapters } = await launchStore();
  await AsyncStorage.clear();

  const { store } = await launchStore({ adapters, session: null });

  expect(store.getState().session.current).toBeNull();
  expect(adapters.secureStore.items.size).toBe(0);
});

test("a stored record of another version is ignored", async () => {
  const { adapters } = await launchStore();
  const record = JSON.stringify({ version: "0", value: { note: "old" } });
  await AsyncStorage.setItem("user.user-1.drafts", await adapters.encryption.encrypt(record));

  const { store } = await launchStore();

  expect(store.getState().drafts).toEqual({});
});

test("sign-out revokes the token and wipes everything stored", async () => {
  const requests = mockApi("POST /auth/sign-out");
  const { store, adapters } = await launchWithDraft();

  await store.dispatch(signOut());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  await waitFor(() => expect(adapters.secureStore.items.size).toBe(0));
  expect(requests[0]?.headers.get("Authorization")).toBe("Bearer token-1");
});

test("a 401 signs out", async () => {
  const { store } = await launchWithDraftAndExpire();

  expect(store.getState()).toMatchObject({ session: { current: null, hasExpired: true } });
  expect(store.getState().drafts).toEqual({});
});

test("after a 401 the same user gets their drafts back", async () => {
  const { store } = await launchWithDraftAndExpire();

  await store.dispatch(startSession({ ...TEST_SESSION, token: "new-token" }));

  expect(store.getState().drafts).toEqual({ note: "My car is in the shop." });
});

test("after a 401 another user sees none of the drafts", async () => {
  const { store } = await launchWithDraftAndExpire();

  await store.dispatch(startSession(OTHER_SESSION));

  expect(store.getState().drafts).toEqual({});
});

test("user A's response that arrives after user B has signed in is discarded", async () => {
  mockApi("POST /auth/sign-out");
  const { store } = await launchStore();
  mockApi("GET /accounts", async () => {
    await store.dispatch(signOut());
    await store.dispatch(startSession(OTHER_SESSION));
    return buildPage(["user A's account"]);
  });

  const result = await store.dispatch((_dispatch, _getState, { http }) =>
    http.send({ url: "/accounts" }),
  );

  expect(result).toEqual({ error: { kind: "unexpected" } });
});

test.each([
  { isOnline: true, isKept: false },
  { isOnline: false, isKept: true },
])("a discarded cache is kept only offline (isOnline: $isOnline)", async ({ isOnline, isKept }) => {
  const { store } = await launchStore();
  await store.dispatch(listAccounts.initiate());
  store.dispatch(deviceChanged({ isOnline }));

  await store.dispatch(discardQueryCache());

  expect(listAccounts.select()(store.getState()).isSuccess).toBe(isKept);
});
