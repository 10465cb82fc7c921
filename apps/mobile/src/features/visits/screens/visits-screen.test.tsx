import { act, screen } from "@testing-library/react-native";

import type { AppointmentRead } from "@/shared/api/generated";

import { buildHome } from "../../../../test/home-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildPage, buildRefusal, mockApi } from "../../../../test/server";
import {
  buildVisit,
  buildVisitOverview,
  getInstantInHours,
} from "../../../../test/visit-factories";
import { VisitsScreen } from "./visits-screen";

async function renderVisits(visit: AppointmentRead) {
  const overview = buildVisitOverview({ openVisits: [visit], bookableKinds: [], offer: null });
  mockApi("GET /appointments/overview", overview);
  mockApi("GET /appointments", buildPage([]));
  mockApi("GET /home", buildHome());
  mockApi("GET /me", { email: null, phone: "+12145550111" });
  return renderApp(<VisitsScreen />);
}

test("cancelling inside 24 hours shows the center's phone and sends nothing", async () => {
  const requests = mockApi("POST /appointments/:id/cancel");
  await renderVisits(buildVisit({ startsAt: getInstantInHours(20) }));

  await press(/Cancel visit/);

  expect(await screen.findByRole("button", { name: "Call (214) 555-0160" })).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

test("the server's 24-hour refusal also shows the center's phone", async () => {
  mockApi("POST /appointments/:id/cancel", buildRefusal(409, "too_late_to_change", "Too late."));
  await renderVisits(buildVisit());

  await press(/Cancel visit/);
  await press("Yes, cancel it");

  expect(await screen.findByRole("button", { name: "Call (214) 555-0160" })).toBeOnTheScreen();
});

test("cancelling offline offers the center's phone", async () => {
  const { adapters } = await renderVisits(buildVisit());
  await screen.findByText("Booked");
  act(() => adapters.network.setOnline(false));

  await press(/Cancel visit/);

  expect(await screen.findByRole("button", { name: "Call (214) 555-0160" })).toBeOnTheScreen();
});

test("the calendar event has a discreet title and the visit's time", async () => {
  const { adapters } = await renderVisits(buildVisit({ startsAt: "2099-01-14T15:30:00Z" }));

  await press(/Add to calendar/);

  expect(adapters.calendar.addEvent).toHaveBeenCalledWith({
    title: "Appointment",
    location: "4100 McKinney Ave, Dallas, TX 75204",
    startDate: new Date("2099-01-14T15:30:00Z"),
    endDate: new Date("2099-01-14T17:00:00Z"),
    timeZone: "America/Chicago",
  });
});

test("a check-in client's first visit is called intake", async () => {
  await renderVisits(buildVisit({ kind: "install", programType: "checkin" }));

  expect(await screen.findByRole("heading", { name: "Intake" })).toBeOnTheScreen();
});

test("a failed reminder save keeps the choice and shows the reason", async () => {
  const requests = mockApi("PUT /appointments/:id/reminders", buildRefusal(503, "busy", "Later."));
  await renderVisits(buildVisit({ reminderChannels: ["sms"] }));

  await press(/Reminders/);
  await press("2 hours before", "checkbox");
  await press("Save");

  expect(await screen.findByText("Later.")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "2 hours before" })).not.toBeChecked();
  expect(requests[0]?.body).toEqual({ reminderChannels: ["sms"], reminderLeads: [24] });
});
