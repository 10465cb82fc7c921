import { waitFor } from "@testing-library/react-native";

import { baseApi } from "@/shared/api/base-api";

import { launchStore } from "../../../test/launch-store";
import { buildNetworkFailure, buildRefusal, mockApi } from "../../../test/server";
import { signOut, startSession } from "./session-thunks";

const { onOnline } = baseApi.internalActions;

async function signOutOffline() {
  const failedRequests = mockApi("POST /auth/sign-out", buildNetworkFailure);
  const app = await launchStore();
  await app.store.dispatch(signOut());
  await waitFor(() => expect(failedRequests).not.toHaveLength(0));
  return app;
}

test("an offline sign-out is sent on reconnection, and its token is then deleted", async () => {
  const { store, adapters } = await signOutOffline();
  const requests = mockApi("POST /auth/sign-out");

  store.dispatch(onOnline());

  await waitFor(() => expect(adapters.secureStore.items.size).toBe(0));
  expect(requests[0]?.headers.get("Authorization")).toBe("Bearer token-1");
});

test("an offline sign-out is sent on the next launch", async () => {
  const { adapters } = await signOutOffline();
  const requests = mockApi("POST /auth/sign-out");

  await launchStore({ adapters, session: null });

  await waitFor(() => expect(requests[0]?.headers.get("Authorization")).toBe("Bearer token-1"));
});

test("a 401 for the old token ends the retries and keeps the new session", async () => {
  const { store, adapters } = await signOutOffline();
  await store.dispatch(startSession({ userId: "user-2", token: "token-2" }));
  const requests = mockApi("POST /auth/sign-out", buildRefusal(401, "unauthenticated", "Sign in."));

  store.dispatch(onOnline());

  await waitFor(() => expect([...adapters.secureStore.items.values()]).toEqual(["token-2"]));
  expect(requests[0]?.headers.get("Authorization")).toBe("Bearer token-1");
  expect(store.getState().session.current?.token).toBe("token-2");
});
