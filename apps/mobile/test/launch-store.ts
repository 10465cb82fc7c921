import { type AppStore, createStore } from "@/root/create-store";
import { baseApi } from "@/shared/api/base-api";
import { restoreDevice } from "@/shared/store/device-thunks";
import { type Session, sessionEnded } from "@/shared/store/session-slice";
import { storeSession } from "@/shared/store/session-storage";
import { restoreSession } from "@/shared/store/session-thunks";

import { createFakeAdapters, type FakeAdapters } from "./fakes/fake-adapters";
import { API_URL } from "./server";

export const TEST_SESSION: Session = { userId: "user-1", token: "token-1" };

export interface LaunchOptions {
  adapters?: FakeAdapters;
  /** Null stores no session, so the app starts for a guest. */
  session?: Session | null;
}

export interface LaunchedStore {
  store: AppStore;
  adapters: FakeAdapters;
  flushStorage: () => Promise<void>;
}

const launchedStores: AppStore[] = [];

// A store left signed in keeps retrying its outbox, and those timers would keep Jest from exiting.
afterEach(() => {
  for (const store of launchedStores.splice(0)) {
    store.dispatch(sessionEnded({ hasExpired: false }));
    store.dispatch(baseApi.util.resetApiState());
  }
});

/** Starts the store as a launch does. A second call in one test finds the first one's storage. */
export async function launchStore({
  adapters = createFakeAdapters(),
  session = TEST_SESSION,
}: LaunchOptions = {}): Promise<LaunchedStore> {
  if (session) await storeSession(adapters.secureStore, session);

  const store = createStore(adapters, API_URL);
  launchedStores.push(store);
  await store.dispatch(restoreDevice());
  await store.dispatch(restoreSession());

  const flushStorage = () =>
    store.dispatch((_dispatch, _getState, { userStorage }) => userStorage.flush());
  return { store, adapters, flushStorage };
}
