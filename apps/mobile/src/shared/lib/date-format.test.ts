import { createDateFormatters, getDateInZone, getTimeInZone } from "./date-format";

const LOS_ANGELES_EVENING = "2027-01-15T03:30:00Z";

test("a plain date keeps its day in each language", () => {
  expect(createDateFormatters("en").formatDate("1990-01-01", "long")).toBe("January 1, 1990");
  expect(createDateFormatters("es").formatDate("1990-01-01", "long")).toBe("1 de enero de 1990");
});

test("an instant is shown in the named zone", () => {
  const { formatInstant } = createDateFormatters("en");

  expect(formatInstant(LOS_ANGELES_EVENING, "timeWithZone", "America/Los_Angeles")).toMatch(
    /^7:30\sPM PST$/,
  );
});

test("an instant falls on the named zone's day", () => {
  expect(getDateInZone(LOS_ANGELES_EVENING, "America/Los_Angeles")).toBe("2027-01-14");
});

test.each([
  [LOS_ANGELES_EVENING, "19:30:00"],
  ["2027-01-15T08:05:00Z", "00:05:00"],
])("the wall-clock time of %s in Los Angeles is %s", (instant, expected) => {
  expect(getTimeInZone(instant, "America/Los_Angeles")).toBe(expected);
});
