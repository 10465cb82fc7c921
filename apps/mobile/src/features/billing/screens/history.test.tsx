import { screen, waitFor } from "@testing-library/react-native";

import {
  buildAutopay,
  buildBalance,
  buildLedgerEntry,
  buildPayment,
} from "../../../../test/billing-factories";
import { buildAccount } from "../../../../test/factories";
import { buildHome } from "../../../../test/home-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildPage, mockApi } from "../../../../test/server";
import { BalanceScreen } from "./balance-screen";
import { PaymentsScreen } from "./payments-screen";
import { ReceiptScreen } from "./receipt-screen";

beforeEach(() => {
  mockApi("GET /payment-methods", buildPage([]));
  mockApi("GET /home", buildHome());
  mockApi("GET /autopay", buildAutopay());
});

test.each([
  ["pending", "Processing"],
  ["failed", "Failed"],
  ["refunded", "Refunded"],
] as const)("a %s payment is labeled %s", async (status, label) => {
  mockApi("GET /payments", buildPage([buildPayment({ status })]));

  await renderApp(<PaymentsScreen />);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test("a row opens its receipt", async () => {
  mockApi("GET /payments", buildPage([buildPayment()]));
  await renderApp(<PaymentsScreen />);

  await press(/Visa 4242/);

  expect(screen).toHavePathname("/receipts/payment-1");
});

test("the filter requests one account's payments", async () => {
  mockApi(
    "GET /accounts",
    buildPage([buildAccount(), buildAccount({ id: "account-2", programType: "mobile" })]),
  );
  const requests = mockApi("GET /payments", buildPage([]));
  await renderApp(<PaymentsScreen />);

  await press("All accounts");
  await press(/Mobile breath test/, "radio");

  await waitFor(() => expect(requests.at(-1)?.url.searchParams.get("accountId")).toBe("account-2"));
});

test("a receipt is shared as a PDF named after its confirmation number", async () => {
  mockApi("GET /payments/:id", buildPayment());
  mockApi("GET /payments/:id/receipt", new Response("%PDF"));
  const { adapters } = await renderApp(<ReceiptScreen />, { params: { paymentId: "payment-1" } });

  await press("Share receipt");

  await waitFor(() =>
    expect(adapters.fileSharing.share).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "milepost-7K2M-94QD.pdf", mimeType: "application/pdf" }),
    ),
  );
});

test("the itemized balance shows each entry's running total", async () => {
  mockApi("GET /balance", buildBalance());
  mockApi(
    "GET /ledger",
    buildPage([buildLedgerEntry(), buildLedgerEntry({ id: "entry-2", balanceAfterCents: -500 })]),
  );

  await renderApp(<BalanceScreen />);

  expect(await screen.findByText("Balance $120.00")).toBeOnTheScreen();
  expect(screen.getByText("Credit $5.00")).toBeOnTheScreen();
});

test("the Payments tab leads to Pay while a balance is due", async () => {
  mockApi("GET /payments", buildPage([]));
  await renderApp(<PaymentsScreen />);

  await press("Make a payment");

  expect(screen).toHavePathname("/pay");
});

test.each([
  [2000, "Cash"],
  [0, "No charge"],
])("a receipt of %i cents without a card says %s", async (amountCents, expected) => {
  const noCard = { methodId: null, cardBrand: null, cardLast4: null };
  mockApi("GET /payments/:id", buildPayment({ ...noCard, amountCents }));

  await renderApp(<ReceiptScreen />, { params: { paymentId: "payment-1" } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
