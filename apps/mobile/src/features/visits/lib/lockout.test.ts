import { buildAccount } from "../../../../test/factories";
import { buildVisit } from "../../../../test/visit-factories";
import { getLockoutRisk } from "./lockout";

// Still January 10 in the account's zone.
const NOW = Date.parse("2027-01-11T03:00:00Z");

test.each([
  { lockoutOn: "2027-01-18", expected: undefined },
  { lockoutOn: "2027-01-17", expected: 7 },
  { lockoutOn: "2027-01-09", expected: -1 },
  { lockoutOn: null, expected: undefined },
])("a lockout on $lockoutOn gives daysLeft $expected", ({ lockoutOn, expected }) => {
  expect(getLockoutRisk(buildAccount({ lockoutOn }), [], NOW)?.daysLeft).toBe(expected);
});

test.each([
  { timing: "on the lockout date", startsAt: "2027-01-15T20:00:00Z", expected: undefined },
  { timing: "after the lockout date", startsAt: "2027-01-16T20:00:00Z", expected: 5 },
  { timing: "that was missed", startsAt: "2027-01-08T20:00:00Z", expected: 5 },
])("a visit $timing gives daysLeft $expected", ({ startsAt, expected }) => {
  const account = buildAccount({ lockoutOn: "2027-01-15" });

  expect(getLockoutRisk(account, [buildVisit({ startsAt })], NOW)?.daysLeft).toBe(expected);
});

test.each([
  { status: "suspended", expected: 5 },
  { status: "closed", expected: undefined },
] as const)("a $status account gives daysLeft $expected", ({ status, expected }) => {
  const account = buildAccount({ status, lockoutOn: "2027-01-15" });

  expect(getLockoutRisk(account, [], NOW)?.daysLeft).toBe(expected);
});
