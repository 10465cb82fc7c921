import { getDateInZone } from "@/shared/lib/date-format";
import { addCalendarDays } from "@/shared/lib/plain-date";

import { buildPayment, buildUnlockCode } from "../../../../test/billing-factories";
import { buildBillingSummary, buildHomeAccount } from "../../../../test/home-factories";
import { buildVisit } from "../../../../test/visit-factories";
import { listUpNextItems } from "./up-next";

function listTypes(overrides: Parameters<typeof buildHomeAccount>[0], unsentTitles: string[] = []) {
  return listUpNextItems(buildHomeAccount(overrides), Date.now(), unsentTitles).map(
    ({ type }) => type,
  );
}

function buildServiceDates(daysUntilLockout: number) {
  const lockoutOn = addCalendarDays(getDateInZone(Date.now(), "America/Chicago"), daysUntilLockout);
  return { lockoutOn, nextServiceOn: addCalendarDays(lockoutOn, -5) };
}

test("items are ordered by urgency", () => {
  const types = listTypes({
    ...buildServiceDates(5),
    billing: buildBillingSummary({
      failedPayment: buildPayment({ status: "failed" }),
      unlockCode: buildUnlockCode(),
    }),
    paperwork: {
      rejectedDocuments: [{ id: "document-1", title: "Insurance", rejectReason: "Expired" }],
      unfinishedVideoCount: 1,
    },
  });

  expect(types).toEqual([
    "urgentBooking",
    "failedPayment",
    "rejectedDocument",
    "unlockCode",
    "training",
  ]);
});

test("booking is not urgent more than a week before lockout", () => {
  expect(listTypes(buildServiceDates(20))).toEqual(["booking"]);
});

test("a booked visit replaces the booking item", () => {
  const visits = { openVisits: [buildVisit()], bookableKinds: [], offer: null };

  expect(listTypes({ ...buildServiceDates(5), visits })).toEqual(["visit"]);
});

test("a cached code that has expired is left out", () => {
  const unlockCode = buildUnlockCode({ expiresAt: "2020-01-01T00:00:00Z" });

  expect(listTypes({ billing: buildBillingSummary({ unlockCode }) })).toEqual([]);
});

test("a past-due balance is listed", () => {
  expect(listTypes({ balanceCents: 9500, nextDueDate: "2020-01-01" })).toEqual(["overdueBalance"]);
});

test("a past-due balance with a payment in progress does not ask to pay again", () => {
  const billing = buildBillingSummary({ pendingPayment: buildPayment({ status: "pending" }) });

  const types = listTypes({ balanceCents: 9500, nextDueDate: "2020-01-01", billing });

  expect(types).toEqual(["pendingPayment"]);
});

test("an upload that has not reached the server is listed", () => {
  expect(listTypes({}, ["Insurance"])).toEqual(["unsentDocument"]);
});
