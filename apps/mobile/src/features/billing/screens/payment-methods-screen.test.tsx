import { screen, waitFor } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";

import { buildCard, buildSecondCard } from "../../../../test/billing-factories";
import { press } from "../../../../test/press";
import { renderApp, renderAppHook } from "../../../../test/render-app";
import { buildPage, buildRefusal, mockApi } from "../../../../test/server";
import { useCardEntryResumption } from "../lib/use-add-card";
import { PaymentMethodsScreen } from "./payment-methods-screen";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const CARD_PAGE_URL = "https://processor.test/card-page";

beforeEach(() => {
  mockApi(
    "GET /payment-methods",
    buildPage([buildCard({ autopayAccountIds: ["account-1"] }), buildSecondCard()]),
  );
  mockApi("POST /card-sessions", { id: "session-1", url: CARD_PAGE_URL });
});

test("a card is entered on the processor's page and saved by its session id alone", async () => {
  const requests = mockApi("POST /payment-methods", buildSecondCard());
  await renderApp(<PaymentMethodsScreen />);

  await press("Add a card");

  expect(await screen.findByText("Mastercard ending 4444 added")).toBeOnTheScreen();
  expect(jest.mocked(openAuthSessionAsync).mock.lastCall?.[0]).toBe(CARD_PAGE_URL);
  expect(requests[0]?.body).toEqual({ sessionId: "session-1" });
});

test("closing the processor's page without a card is not an error", async () => {
  mockApi("POST /payment-methods", buildRefusal(409, "card_not_entered", "No card was added."));
  await renderApp(<PaymentMethodsScreen />);

  await press("Add a card");

  await screen.findByRole("button", { name: "Add a card", busy: false });
  expect(screen.queryByText("No card was added.")).toBeNull();
});

test("a card entered after the system ended the app is saved at the next launch", async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockClear()
    .mockReturnValueOnce(new Promise(() => undefined));
  const requests = mockApi("POST /payment-methods", buildSecondCard());
  const { adapters } = await renderApp(<PaymentMethodsScreen />);
  await press("Add a card");
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());

  await renderAppHook(useCardEntryResumption, { adapters });

  expect(await screen.findByText("Mastercard ending 4444 added")).toBeOnTheScreen();
  expect(requests.map(({ body }) => body)).toEqual([{ sessionId: "session-1" }]);
});

test("a card page that cannot open shows the server's reason", async () => {
  mockApi("POST /card-sessions", buildRefusal(409, "too_many_cards", "Delete one first."));
  await renderApp(<PaymentMethodsScreen />);

  await press("Add a card");

  expect(await screen.findByText("Delete one first.")).toBeOnTheScreen();
});

test("deleting the autopay card is blocked and leads to Autopay", async () => {
  await renderApp(<PaymentMethodsScreen />);

  await press(/Visa ending 4242/);
  await press("Delete card");
  await press("Go to Autopay");

  await waitFor(() => expect(screen).toHavePathname("/autopay"));
});

test("another card is deleted once confirmed", async () => {
  const requests = mockApi("DELETE /payment-methods/:id");
  await renderApp(<PaymentMethodsScreen />);
  await press(/Mastercard ending 4444/);
  await press("Delete card");
  expect(requests).toEqual([]);

  await press("Delete card");

  await screen.findByText("Card deleted");
  expect(requests[0]?.params).toEqual({ id: "card-2" });
});

test("a card can be made the default", async () => {
  const requests = mockApi("PUT /payment-methods/:id/default", buildSecondCard());
  await renderApp(<PaymentMethodsScreen />);

  await press(/Mastercard ending 4444/);
  await press("Make default");

  await screen.findByText("Mastercard ending 4444 is now your default");
  expect(requests[0]?.params).toEqual({ id: "card-2" });
});

test.each([
  ["expired", "Expired"],
  ["declined", "Blocked by the bank"],
] as const)("a card with status %s is marked", async (status, label) => {
  mockApi("GET /payment-methods", buildPage([buildCard({ status })]));

  await renderApp(<PaymentMethodsScreen />);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
