import { addCalendarDays, countDaysBetween, formatTypedDate, parseTypedDate } from "./plain-date";

test.each(["01/05/1990", "1/5/1990", "1-5-1990", "01051990"])("%p is January 5, 1990", (text) => {
  expect(parseTypedDate(text)).toBe("1990-01-05");
});

test.each(["02/30/1990", "13/01/1990", "1/5/90", ""])("%p is not a date", (text) => {
  expect(parseTypedDate(text)).toBeNull();
});

test("a date is formatted as it is typed", () => {
  expect(formatTypedDate("1990-01-05")).toBe("01/05/1990");
});

test("days are whole across a daylight saving change", () => {
  expect(addCalendarDays("2027-03-13", 2)).toBe("2027-03-15");
  expect(countDaysBetween("2027-03-13", "2027-03-15")).toBe(2);
});
