import { screen } from "@testing-library/react-native";

import type { AccountRead } from "@/shared/api/generated";

import { buildAccount } from "../../../../test/factories";
import { renderApp } from "../../../../test/render-app";
import { buildVisitOverview } from "../../../../test/visit-factories";
import { AccountVisits } from "./account-visits";

jest.mock("@/shared/lib/use-current-minute", () => ({
  useCurrentMinute: () => Date.parse("2027-01-10T18:00:00Z"),
}));

function renderAccount(overrides: Partial<AccountRead>) {
  const overview = buildVisitOverview({ bookableKinds: [], offer: null });
  return renderApp(<AccountVisits account={buildAccount(overrides)} overview={overview} />);
}

test.each([
  ["2027-01-15", "Your device still needs a calibration by Jan 15. Call us to book it."],
  ["2027-01-09", "Your device may be locked. Call us to book a calibration."],
])("a suspended account that locks on %s is told to call", async (lockoutOn, expectedAdvice) => {
  await renderAccount({ status: "suspended", lockoutOn });

  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /555-0100/ })).toBeOnTheScreen();
});

test.each([
  ["2027-01-07", "Jan 7 · 3 days ago"],
  ["2027-01-10", "Jan 10 · today"],
  ["2027-01-11", "Jan 11 · tomorrow"],
  ["2027-01-17", "Jan 17 · in 7 days"],
])("a service date of %s reads %s", async (nextServiceOn, expectedText) => {
  await renderAccount({ nextServiceOn, lockoutOn: null });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
