import { act, screen, userEvent } from "@testing-library/react-native";

import { buildCenter } from "../../../../test/centers-factories";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, buildPage, buildRefusal, mockApi } from "../../../../test/server";
import { buildSlot, buildVisit, buildVisitOverview } from "../../../../test/visit-factories";
import { BookVisitScreen } from "./book-visit-screen";

const OFFER_PARAMS = { accountId: "account-1", centerId: "center-1", slotId: "slot-1" };

beforeEach(() => {
  mockApi("GET /fees", buildPage([{ programType: "interlock", calibrationCents: 2500 }]));
  mockApi("GET /appointments/overview", buildVisitOverview());
  mockApi("GET /centers/:id", buildCenter());
  mockApi("GET /centers/:id/slots", buildPage([buildSlot()]));
});

function renderBooking(params: Record<string, string> = OFFER_PARAMS) {
  return renderApp(<BookVisitScreen />, { params });
}

function findBookButton() {
  return screen.findByRole("button", { name: /^Book .* at / });
}

test("an offered slot is booked in one tap, with the usual reminders", async () => {
  const requests = mockApi("POST /appointments", buildVisit());
  await renderBooking();

  await userEvent.press(await findBookButton());

  expect(await screen.findByText("You're booked")).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({
    accountId: "account-1",
    kind: "calibration",
    slotId: "slot-1",
    reminderChannels: ["email"],
    reminderLeads: [24, 2],
  });
});

test("the visit's fee is shown before booking", async () => {
  await renderBooking();

  expect(await screen.findByText("$25.00")).toBeOnTheScreen();
});

test("a slot that was just taken is explained and deselected", async () => {
  mockApi("POST /appointments", buildRefusal(409, "slot_just_taken", "Sorry, slot just taken."));
  await renderBooking();
  const bookButton = await findBookButton();
  mockApi("GET /centers/:id/slots", buildPage([buildSlot({ isAvailable: false })]));

  await userEvent.press(bookButton);

  expect(await screen.findByText("Sorry, slot just taken.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Pick a time" })).toBeDisabled();
});

test("offline, booking is disabled with the reason and the choice is kept", async () => {
  const { adapters } = await renderBooking();
  await findBookButton();

  act(() => {
    adapters.network.setOnline(false);
  });

  expect(await screen.findByText("You're offline. Connect to book.")).toBeOnTheScreen();
  expect(await findBookButton()).toBeDisabled();
});

test("a retry after a lost response and a restart sends the same key", async () => {
  const lostRequests = mockApi("POST /appointments", buildNetworkFailure());
  await renderBooking();
  await userEvent.press(await findBookButton());
  await screen.findByText(/can't reach Milepost/);

  const retriedRequests = mockApi("POST /appointments", buildVisit());
  await renderBooking();
  await userEvent.press(await findBookButton());
  await screen.findByText("You're booked");

  const keys = [...lostRequests, ...retriedRequests].map(({ headers }) =>
    headers.get("Idempotency-Key"),
  );
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("a replayed visit that was cancelled is booked again under a new key", async () => {
  const visits = [buildVisit({ status: "cancelled" }), buildVisit()];
  const requests = mockApi("POST /appointments", () => visits.shift());
  await renderBooking();

  await userEvent.press(await findBookButton());

  expect(await screen.findByText("Booked")).toBeOnTheScreen();
  expect(new Set(requests.map(({ headers }) => headers.get("Idempotency-Key"))).size).toBe(2);
});

test("a link to a visit that is already booked shows that visit", async () => {
  const overview = buildVisitOverview({ openVisits: [buildVisit()], bookableKinds: ["removal"] });
  mockApi("GET /appointments/overview", overview);

  await renderBooking({ accountId: "account-1" });

  expect(await screen.findByText("This visit is already booked.")).toBeOnTheScreen();
});

test("an account that cannot book is told so", async () => {
  mockApi("GET /appointments/overview", buildVisitOverview({ bookableKinds: [], offer: null }));

  await renderBooking({ accountId: "account-1", kind: "calibration" });

  expect(await screen.findByText("This visit can't be booked here")).toBeOnTheScreen();
});
