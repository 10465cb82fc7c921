import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import { deviceCalendar } from "./calendar";

jest.mock("expo-calendar/legacy", () => ({
  CalendarDialogResultActions: { saved: "saved" },
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: "Appointment",
  location: "100 Sample St",
  startDate: new Date("2027-01-14T15:30:00Z"),
  endDate: new Date("2027-01-14T17:00:00Z"),
  timeZone: "America/Chicago",
};

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  { os: "ios", version: "17.0", action: "saved", expected: "saved" },
  { os: "ios", version: "16.4", action: "saved", expected: "denied" },
  { os: "android", version: 14, action: "done", expected: "closed" },
] as const)(
  "without calendar access, $os $version reports $expected",
  async ({ os, version, action, expected }) => {
    jest.replaceProperty(Platform, "OS", os);
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    jest.mocked(requestCalendarPermissionsAsync).mockResolvedValue({ granted: false } as never);
    jest.mocked(createEventInCalendarAsync).mockResolvedValue({ action } as never);

    expect(await deviceCalendar.addEvent(EVENT)).toBe(expected);
  },
);
