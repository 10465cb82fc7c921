import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { deviceAppSwitcher } from "./app-switcher";

jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test.each([
  ["ios", "enableAppSwitcherProtectionAsync"],
  ["android", "preventScreenCaptureAsync"],
] as const)("%s hides content with %s", async (platform, functionName) => {
  jest.replaceProperty(Platform, "OS", platform);

  await deviceAppSwitcher.hideContent();

  expect(jest.mocked(ScreenCapture)[functionName]).toHaveBeenCalledTimes(1);
});
