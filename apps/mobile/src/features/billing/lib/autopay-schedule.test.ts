import { findFirstRunDate } from "./autopay-schedule";

test.each([
  [15, "2027-01-11", "2027-01-15"],
  [11, "2027-01-11", "2027-01-11"],
  [1, "2027-02-28", "2027-03-01"],
  [28, "2027-01-31", "2027-02-28"],
  [5, "2027-12-06", "2028-01-05"],
])("day %i, from %s, first runs on %s", (dayOfMonth, earliest, expected) => {
  expect(findFirstRunDate(dayOfMonth, earliest)).toBe(expected);
});
