import { act, fireEvent, screen } from "@testing-library/react-native";

import { api } from "@/shared/api/generated";

import {
  buildAutopay,
  buildBalance,
  buildCard,
  buildPayment,
  buildSecondCard,
} from "../../../../test/billing-factories";
import { buildBillingSummary, buildHome, buildHomeAccount } from "../../../../test/home-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, buildPage, buildRefusal, mockApi } from "../../../../test/server";
import { PayScreen } from "./pay-screen";

const pendingPayment = buildPayment({ status: "pending" });

function renderPay() {
  return renderApp(<PayScreen />, { params: { accountId: "account-1" } });
}

async function typeAmount(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Amount"), text);
}

async function submitPayment() {
  await press(/^Pay \$/);
  await press("Confirm payment");
}

beforeEach(() => {
  mockApi("GET /balance", buildBalance());
  mockApi("GET /payment-methods", buildPage([buildCard(), buildSecondCard()]));
  mockApi("GET /payments/:id", buildPayment());
});

afterEach(() => jest.useRealTimers());

test("the balance is charged to the default card and ends in a receipt", async () => {
  const requests = mockApi("POST /payments", pendingPayment);
  await renderPay();

  await submitPayment();

  expect(await screen.findByText("Payment received")).toBeOnTheScreen();
  expect(requests.map(({ body }) => body)).toEqual([
    {
      accountId: "account-1",
      methodId: "card-1",
      amountCents: 12_000,
      expectedBalanceCents: 12_000,
    },
  ]);
});

test.each([
  ["120", 12_000],
  ["120.5", 12_050],
  ["$1,200.00", 120_000],
  ["19.99", 1999],
])("%s is charged as %i cents", async (text, amountCents) => {
  const requests = mockApi("POST /payments", pendingPayment);
  await renderPay();

  await typeAmount(text);
  await submitPayment();

  await screen.findByText("Payment received");
  expect(requests[0]?.body).toMatchObject({ amountCents });
});

test.each([
  ["0.99", "The minimum is $1.00."],
  ["1200.01", "The maximum is $1,200.00."],
  ["12.345", "Enter an amount like 120.00."],
  ["", "Enter an amount like 120.00."],
])("%j is refused with %j", async (text, message) => {
  await renderPay();

  await typeAmount(text);
  await press("Pay");

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("an overpayment is confirmed as a credit", async () => {
  await renderPay();

  await typeAmount("150");
  await press("Pay $150.00");

  expect(screen.getByText(/\$30\.00 more than you owe/)).toBeOnTheScreen();
});

test("canceling the confirmation charges nothing", async () => {
  const requests = mockApi("POST /payments", pendingPayment);
  await renderPay();

  await press("Pay $120.00");
  await press("Cancel");

  expect(requests).toEqual([]);
});

test("after a decline, another card pays the same amount under a new key", async () => {
  const requests = mockApi("POST /payments", pendingPayment);
  mockApi("GET /payments/:id", buildPayment({ status: "failed", failureReason: "card_declined" }));
  await renderPay();
  await press("Half", "radio");
  await submitPayment();

  await press("Use another card");
  await press(/Mastercard ending 4444/, "radio");
  await submitPayment();

  await screen.findByText("Your card was declined");
  expect(requests[1]?.body).toMatchObject({ methodId: "card-2", amountCents: 6000 });
  expect(new Set(requests.map(({ headers }) => headers.get("Idempotency-Key"))).size).toBe(2);
});

async function submitWithLostResponse() {
  const lostRequests = mockApi("POST /payments", buildNetworkFailure());
  const { adapters } = await renderPay();
  await submitPayment();
  await screen.findByText("We couldn't confirm your payment");
  return { adapters, lostKey: lostRequests[0]?.headers.get("Idempotency-Key") };
}

test("a payment whose response was lost is resent under the same key after a restart", async () => {
  const { adapters, lostKey } = await submitWithLostResponse();
  const requests = mockApi("POST /payments", buildPayment());

  await renderApp(<PayScreen />, { adapters });
  await submitPayment();

  await screen.findByText("Payment received");
  expect(requests[0]?.headers.get("Idempotency-Key")).toBe(lostKey);
});

test("a retry that finds the payment already made says that nothing new was charged", async () => {
  await submitWithLostResponse();
  mockApi("POST /payments", buildPayment());

  await press("Try again");

  expect(await screen.findByText(/You weren't charged again/)).toBeOnTheScreen();
});

test("after a lost payment is resumed and declined, the next one gets a new key", async () => {
  const { adapters, lostKey } = await submitWithLostResponse();
  mockApi("GET /balance", buildBalance({ pendingPaymentId: "payment-1" }));
  mockApi("GET /payments/:id", buildPayment({ status: "failed", failureReason: "card_declined" }));
  const requests = mockApi("POST /payments", pendingPayment);
  await renderApp(<PayScreen />, { adapters });

  await press("Try again");
  await submitPayment();

  await screen.findByText("Your card was declined");
  expect(requests).toHaveLength(1);
  expect(requests[0]?.headers.get("Idempotency-Key")).not.toBe(lostKey);
});

test("a client with autopay is told that it charges only what is still owed", async () => {
  const autopay = buildAutopay({ enabled: true, nextRunOn: "2027-01-15" });
  mockApi(
    "GET /home",
    buildHome([buildHomeAccount({ billing: buildBillingSummary({ autopay }) })]),
  );
  const { store } = await renderPay();

  await act(() => store.dispatch(api.endpoints.getHome.initiate()));

  expect(await screen.findByText(/Autopay runs on Jan 15/)).toBeOnTheScreen();
});

test("a refusal shows the server's message and keeps the amount", async () => {
  mockApi("POST /payments", buildRefusal(409, "card_expired", "This card has expired."));
  await renderPay();

  await typeAmount("45");
  await submitPayment();

  expect(await screen.findByText("This card has expired.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("45");
});

test("a refusal for a balance that has gone down brings the new balance", async () => {
  mockApi("POST /payments", buildRefusal(409, "balance_changed", "Check the amount."));
  await renderPay();
  await press("Pay $120.00");
  mockApi("GET /balance", buildBalance({ balanceCents: 6000 }));

  await press("Confirm payment");

  expect(await screen.findByRole("button", { name: "Pay $60.00" })).toBeOnTheScreen();
});

test("a payment that is already pending is followed instead of offering another", async () => {
  mockApi("GET /balance", buildBalance({ pendingPaymentId: "payment-1" }));
  mockApi("GET /payments/:id", pendingPayment);

  await renderPay();

  expect(await screen.findByText("Processing your payment")).toBeOnTheScreen();
});

test("polling stops after 60 seconds with 'Still processing'", async () => {
  mockApi("POST /payments", pendingPayment);
  const polls = mockApi("GET /payments/:id", pendingPayment);
  await renderPay();
  await press("Pay $120.00");
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  await press("Confirm payment");
  await screen.findByText("Processing your payment");

  for (let second = 0; second < 90; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  expect(screen.getByText("Still processing")).toBeOnTheScreen();
  expect(polls.length).toBeGreaterThan(20);
  expect(polls.length).toBeLessThanOrEqual(31);
});

test("offline, paying is disabled with the reason", async () => {
  const { adapters } = await renderPay();
  await screen.findByText("Visa ending 4242");

  act(() => adapters.network.setOnline(false));

  expect(screen.getByRole("button", { name: "Pay $120.00" })).toBeDisabled();
  expect(screen.getByText("You're offline. Connect to pay.")).toBeOnTheScreen();
});

test("with no balance, it says that nothing is due", async () => {
  mockApi("GET /balance", buildBalance({ balanceCents: 0 }));

  await renderPay();

  expect(await screen.findByText("Nothing is due")).toBeOnTheScreen();
});

test("an expired default card is passed over", async () => {
  mockApi("GET /payment-methods", buildPage([buildCard({ status: "expired" }), buildSecondCard()]));

  await renderPay();

  expect(await screen.findByText("Mastercard ending 4444")).toBeOnTheScreen();
});
