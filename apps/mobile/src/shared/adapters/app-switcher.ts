import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

export interface AppSwitcher {
  hideContent: () => Promise<void>;
  showContent: () => Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

/** Android has one flag for the app switcher and for screenshots, so it blocks both. */
export const deviceAppSwitcher: AppSwitcher = {
  hideContent: () =>
    Platform.OS === "ios"
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
  showContent: () =>
    Platform.OS === "ios" ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync(),
};
