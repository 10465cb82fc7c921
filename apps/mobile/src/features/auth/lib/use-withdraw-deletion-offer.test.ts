import { screen } from "@testing-library/react-native";

import { buildUser } from "../../../../test/factories";
import { press } from "../../../../test/press";
import { renderAppHook } from "../../../../test/render-app";
import { buildNetworkFailure, mockApi } from "../../../../test/server";
import { useWithdrawDeletionOffer } from "./use-withdraw-deletion-offer";

async function signInWithPendingDeletion() {
  const requests = mockApi("DELETE /me/deletion");
  mockApi("GET /me", () =>
    buildUser({ deletionRequestedAt: requests.length === 0 ? "2027-01-05T12:00:00Z" : null }),
  );
  await renderAppHook(useWithdrawDeletionOffer);
  return requests;
}

test("a pending deletion request can be withdrawn", async () => {
  const requests = await signInWithPendingDeletion();

  await press("Withdraw the request");

  expect(await screen.findByText("Your deletion request was withdrawn.")).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

test("declining leaves the request in place", async () => {
  const requests = await signInWithPendingDeletion();

  await press("Go on with deletion");

  expect(requests).toEqual([]);
});

test("a withdrawal that fails is offered again with the reason", async () => {
  await signInWithPendingDeletion();
  mockApi("DELETE /me/deletion", buildNetworkFailure);

  await press("Withdraw the request");

  expect(await screen.findByText(/still in place.*can't reach Milepost/)).toBeVisible();
});
