import { screen, waitFor } from "@testing-library/react-native";

import { buildDeletionSummary } from "../../../../test/account-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, mockApi } from "../../../../test/server";
import { DeleteAccountScreen } from "./delete-account-screen";

beforeEach(() => void mockApi("GET /me/deletion", buildDeletionSummary()));

test("an account under supervision is named as retained", async () => {
  const account = {
    id: "account-1",
    accountNumber: "4821",
    programType: "interlock",
    reason: "supervision",
  } as const;
  mockApi("GET /me/deletion", buildDeletionSummary({ retainedAccounts: [account] }));

  await renderApp(<DeleteAccountScreen />);

  expect(await screen.findByText("Records of account 4821")).toBeOnTheScreen();
  expect(screen.getByText(/the law requires us to keep/)).toBeOnTheScreen();
});

test("a confirmed request signs out", async () => {
  mockApi("POST /me/deletion", buildDeletionSummary());
  mockApi("POST /auth/sign-out", {});
  const { store } = await renderApp(<DeleteAccountScreen />);

  await press("Request deletion");
  await press("Delete and sign out");

  await waitFor(() =>
    expect(store.getState().session).toEqual({ current: null, hasExpired: false }),
  );
});

test("a failed request keeps the session", async () => {
  mockApi("POST /me/deletion", buildNetworkFailure);
  const { store } = await renderApp(<DeleteAccountScreen />);

  await press("Request deletion");
  await press("Delete and sign out");

  expect(await screen.findByText(/can't reach Milepost/)).toBeOnTheScreen();
  expect(store.getState().session.current).not.toBeNull();
});

test("a pending request can be withdrawn", async () => {
  const withdrawals = mockApi("DELETE /me/deletion", {});
  mockApi("GET /me/deletion", () =>
    buildDeletionSummary({ requestedAt: withdrawals.length > 0 ? null : "2027-01-10T18:00:00Z" }),
  );
  await renderApp(<DeleteAccountScreen />);

  await press(/Withdraw/);

  expect(await screen.findByRole("button", { name: "Request deletion" })).toBeOnTheScreen();
});
