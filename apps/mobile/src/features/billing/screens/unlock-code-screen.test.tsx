import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import {
  buildCard,
  buildPayment,
  buildUnlockCode,
  buildUnlockOffer,
} from "../../../../test/billing-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, buildPage, mockApi } from "../../../../test/server";
import { UnlockCodeScreen } from "./unlock-code-screen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function buyCode() {
  const { adapters } = await renderApp(<UnlockCodeScreen />);
  await press("Buy code for $50.00");
  await press("Confirm payment");
  return adapters.billing;
}

beforeEach(() => {
  mockApi("GET /unlock-codes/offer", buildUnlockOffer());
  mockApi("GET /payment-methods", buildPage([buildCard()]));
});

test("a code is bought through Billing at the fee shown", async () => {
  mockApi("GET /payments/:id", buildPayment({ unlockCode: buildUnlockCode() }));

  const billing = await buyCode();

  expect(await screen.findByText("4827 1093")).toBeOnTheScreen();
  expect(billing.purchaseUnlockCode.mock.calls.map(([purchase]) => purchase)).toEqual([
    { accountId: "account-1", methodId: "card-1", expectedFeeCents: 5000, knownCodeIds: [] },
  ]);
});

test("a free code needs no card", async () => {
  mockApi("GET /unlock-codes/offer", buildUnlockOffer({ feeCents: 0 }));
  mockApi("GET /payment-methods", buildPage([]));
  mockApi("GET /payments/:id", buildPayment({ amountCents: 0, unlockCode: buildUnlockCode() }));
  await renderApp(<UnlockCodeScreen />);

  await press("Get a code");

  expect(await screen.findByText("4827 1093")).toBeOnTheScreen();
});

test("a paid code that is still being issued keeps the wait on screen", async () => {
  const unlockCode = buildUnlockCode({ status: "issuing", code: null });
  mockApi("GET /payments/:id", buildPayment({ unlockCode }));

  await buyCode();

  expect(await screen.findByText("Paid. Getting your code")).toBeOnTheScreen();
});

test("a code that could not be issued explains the refund", async () => {
  const unlockCode = buildUnlockCode({ status: "failed", code: null });
  mockApi("GET /payments/:id", buildPayment({ amountCents: 5000, unlockCode }));

  await buyCode();

  expect(await screen.findByText(/We're refunding \$50\.00/)).toBeOnTheScreen();
});

test("a valid code is shown before another is offered, and copies without its space", async () => {
  mockApi("GET /unlock-codes/offer", buildUnlockOffer({ validCode: buildUnlockCode() }));
  await renderApp(<UnlockCodeScreen />);

  await press("Copy code");

  expect(setStringAsync).toHaveBeenCalledWith("48271093");
  expect(screen.queryByText("Buy code for $50.00")).toBeNull();
});

test("buying another code names the one already shown", async () => {
  mockApi("GET /unlock-codes/offer", buildUnlockOffer({ validCode: buildUnlockCode() }));
  mockApi("GET /payments/:id", buildPayment({ status: "pending" }));
  const { adapters } = await renderApp(<UnlockCodeScreen />);

  await press("Buy another code");
  await press("Buy code for $50.00");
  await press("Confirm payment");

  await screen.findByText("Processing your payment");
  expect(adapters.billing.purchaseUnlockCode.mock.lastCall?.[0].knownCodeIds).toContain("code-1");
});

test("a code is readable after a restart that cannot reach the server", async () => {
  mockApi("GET /unlock-codes/offer", buildUnlockOffer({ validCode: buildUnlockCode() }));
  const { adapters } = await renderApp(<UnlockCodeScreen />);
  await screen.findByText("4827 1093");
  // The cache is written to storage shortly after a response.
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  mockApi("GET /unlock-codes/offer", buildNetworkFailure());

  await renderApp(<UnlockCodeScreen />, { adapters });

  expect(await screen.findByText("4827 1093")).toBeOnTheScreen();
});

test("a code past its expiry is not shown", async () => {
  const validCode = buildUnlockCode({ expiresAt: "2020-01-01T00:00:00Z" });
  mockApi("GET /unlock-codes/offer", buildUnlockOffer({ validCode }));

  await renderApp(<UnlockCodeScreen />);

  expect(await screen.findByText("Buy code for $50.00")).toBeOnTheScreen();
});

test("an ineligible account gets the reason and the help number", async () => {
  mockApi(
    "GET /unlock-codes/offer",
    buildUnlockOffer({ unavailableReason: "barred", unavailableMessage: "Codes are not allowed." }),
  );

  await renderApp(<UnlockCodeScreen />);

  expect(await screen.findByText("Codes are not allowed.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /555-0100/ })).toBeOnTheScreen();
});
