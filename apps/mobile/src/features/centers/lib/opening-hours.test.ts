import { buildCenter } from "../../../../test/centers-factories";
import { getOpeningStatus, groupWeekdays } from "./opening-hours";

const MORNING = { opensAt: "08:00:00", closesAt: "12:00:00" };
const AFTERNOON = { opensAt: "13:00:00", closesAt: "17:00:00" };

test("open now is decided in the center's zone", () => {
  const now = Date.parse("2027-01-12T00:30:00Z");

  expect(getOpeningStatus(buildCenter({ timeZone: "America/Los_Angeles" }), now)).toEqual({
    kind: "open",
    closesAt: "17:00:00",
  });
});

test.each([
  ["before opening on Monday", "2027-01-11T07:59-06:00", "2027-01-11"],
  ["at closing time on Monday", "2027-01-11T17:00-06:00", "2027-01-12"],
  ["on Friday evening", "2027-01-15T18:00-06:00", "2027-01-18"],
])("%s, the center opens next on the right date", (_name, now, date) => {
  expect(getOpeningStatus(buildCenter(), Date.parse(now))).toMatchObject({
    kind: "opensLater",
    date,
  });
});

test("a center is not open on a closed date", () => {
  const center = buildCenter({ closedDates: ["2027-01-18"] });

  expect(getOpeningStatus(center, Date.parse("2027-01-18T10:00-06:00"))).toMatchObject({
    kind: "opensLater",
    date: "2027-01-19",
  });
});

test("during a midday break, the center opens in the afternoon", () => {
  const center = buildCenter({
    hours: [AFTERNOON, MORNING].map((period) => ({ weekdays: [1], ...period })),
  });

  expect(getOpeningStatus(center, Date.parse("2027-01-11T12:30-06:00"))).toMatchObject({
    opensAt: "13:00:00",
    dayOffset: 0,
  });
});

test("a center without hours is closed", () => {
  expect(getOpeningStatus(buildCenter({ hours: [] }), 0)).toEqual({ kind: "closed" });
});

test("consecutive weekdays with the same periods form one range", () => {
  expect(groupWeekdays([{ weekdays: [1, 2, 3, 7], ...MORNING }])).toEqual([
    { firstWeekday: 1, lastWeekday: 3, periods: [MORNING] },
    { firstWeekday: 4, lastWeekday: 6, periods: [] },
    { firstWeekday: 7, lastWeekday: 7, periods: [MORNING] },
  ]);
});
