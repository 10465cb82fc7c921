import { screen, userEvent } from "@testing-library/react-native";

import { getDateInZone } from "@/shared/lib/date-format";
import { addCalendarDays } from "@/shared/lib/plain-date";

import { buildHome, buildHomeAccount } from "../../../../test/home-factories";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, mockApi } from "../../../../test/server";
import { HomeScreen } from "./home-screen";

async function renderHome(...accounts: Parameters<typeof buildHomeAccount>[0][]) {
  mockApi("GET /home", buildHome(accounts.map(buildHomeAccount)));
  await renderApp(<HomeScreen />);
}

test.each([
  { programType: "checkin" },
  { status: "pending_install" },
  { status: "closed" },
] as const)("an account with %j has no unlock code action", async (overrides) => {
  await renderHome(overrides);

  await screen.findByRole("button", { name: "Pay" });

  expect(screen.queryByRole("button", { name: "Unlock code" })).toBeNull();
});

test("a negative balance shows as a credit", async () => {
  await renderHome({ balanceCents: -2500 });

  expect(await screen.findByRole("button", { name: /Account credit, \$25\.00/ })).toBeVisible();
});

test("with nothing to do, Up next says so", async () => {
  await renderHome({ balanceCents: 0 });

  expect(await screen.findByText("You're all set")).toBeVisible();
});

test("a balance that autopay will not pay is not called all set", async () => {
  await renderHome({ balanceCents: 12_000 });

  await screen.findByText("Balance due");

  expect(screen.queryByText("You're all set")).toBeNull();
});

test("progress counts the first day of the term as day 1", async () => {
  const today = getDateInZone(Date.now(), "America/Chicago");
  const term = { startsOn: today, endsOn: addCalendarDays(today, 364) };

  await renderHome({ progress: { ...term, paidCents: 0, remainingCents: 0 } });

  expect(await screen.findByText("Day 1 of 365")).toBeVisible();
});

test.each(["pending_install", "suspended"] as const)(
  "a %s account shows the help number",
  async (status) => {
    await renderHome({ status });

    expect(await screen.findByRole("button", { name: /\(800\) 555-0100/ })).toBeVisible();
  },
);

test("a lockout date that has passed shows the help number", async () => {
  await renderHome({ lockoutOn: "2020-01-01" });

  expect(await screen.findByRole("button", { name: /\(800\) 555-0100/ })).toBeVisible();
});

test("a rejected document on another account leads to that account", async () => {
  const rejectedDocuments = [{ id: "document-1", title: "Insurance", rejectReason: "Expired" }];
  await renderHome(
    {},
    { id: "account-2", paperwork: { rejectedDocuments, unfinishedVideoCount: 0 } },
  );

  await userEvent.press(await screen.findByText("Another account needs you"));

  expect(await screen.findByText("Replace: Insurance")).toBeVisible();
});

test("without an account, Home offers enrollment", async () => {
  await renderHome();

  await userEvent.press(await screen.findByRole("button", { name: "Become a client" }));

  expect(screen).toHavePathname("/enroll");
});

test("a first load that fails offers a retry", async () => {
  mockApi("GET /home", buildNetworkFailure());

  await renderApp(<HomeScreen />);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeVisible();
});

test("a suspended account is still warned of its lockout", async () => {
  const lockoutOn = addCalendarDays(getDateInZone(Date.now(), "America/Chicago"), 5);

  await renderHome({ status: "suspended", lockoutOn });

  expect(await screen.findByText("Lockout in 5 days")).toBeVisible();
});
