import { requestAgeRangeAsync, requestAgeSignalsAccessAsync } from "expo-age-range";
import { Platform } from "react-native";

import { deviceAgeSignal } from "./age-signal";

jest.mock("expo-age-range", () => ({
  requestAgeRangeAsync: jest.fn(),
  requestAgeSignalsAccessAsync: jest.fn(),
}));

function setPlatform(os: "ios" | "android", version: string) {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

test.each([
  ["ios", "26.0", 18, null, "adult"],
  ["ios", "26.0", null, 17, "minor"],
  ["ios", "18.5", 18, null, "unknown"],
  ["android", "35", 18, null, "adult"],
  ["android", "35", 16, 17, "minor"],
  ["android", "35", null, null, "unknown"],
] as const)("%s %s with the range %p to %p is %s", async (os, version, lower, upper, expected) => {
  setPlatform(os, version);
  jest.mocked(requestAgeSignalsAccessAsync).mockResolvedValue("SHARED");
  jest.mocked(requestAgeRangeAsync).mockResolvedValue({ lowerBound: lower, upperBound: upper });

  expect(await deviceAgeSignal.getAgeStatus()).toBe(expected);
});

test("a declined request on iOS is no signal", async () => {
  setPlatform("ios", "26.0");
  jest.mocked(requestAgeRangeAsync).mockRejectedValue({ code: "ERR_AGE_RANGE_USER_DECLINED" });

  expect(await deviceAgeSignal.getAgeStatus()).toBe("unknown");
});

test("a range that is not shared on Android is no signal", async () => {
  setPlatform("android", "35");
  jest.mocked(requestAgeSignalsAccessAsync).mockResolvedValue("NOT_SHARED");
  jest.mocked(requestAgeRangeAsync).mockResolvedValue({ lowerBound: 18, upperBound: null });

  expect(await deviceAgeSignal.getAgeStatus()).toBe("unknown");
});
