import { requestAgeRangeAsync, requestAgeSignalsAccessAsync } from "expo-age-range";
import { Platform } from "react-native";

export type AgeStatus = "adult" | "minor" | "unknown";

export interface AgeSignal {
  /** Never rejects: an unsupported platform, a refusal and a failure are all "unknown". */
  getAgeStatus: () => Promise<AgeStatus>;
}

const ADULT_AGE = 18;
const FIRST_SUPPORTED_IOS_VERSION = 26;

async function getIosAgeStatus(): Promise<AgeStatus> {
  // On earlier versions expo-age-range reports every user as an adult.
  if (Number.parseInt(String(Platform.Version), 10) < FIRST_SUPPORTED_IOS_VERSION) return "unknown";

  // A shared range with no lower bound is the range below the threshold.
  const { lowerBound } = await requestAgeRangeAsync({ threshold1: ADULT_AGE });
  return (lowerBound ?? 0) >= ADULT_AGE ? "adult" : "minor";
}

async function getAndroidAgeStatus(): Promise<AgeStatus> {
  if ((await requestAgeSignalsAccessAsync()) !== "SHARED") return "unknown";

  const { lowerBound, upperBound } = await requestAgeRangeAsync({ threshold1: ADULT_AGE });
  if (lowerBound !== null && lowerBound >= ADULT_AGE) return "adult";
  return upperBound !== null && upperBound < ADULT_AGE ? "minor" : "unknown";
}

export const deviceAgeSignal: AgeSignal = {
  getAgeStatus: () =>
    (Platform.OS === "ios" ? getIosAgeStatus() : getAndroidAgeStatus()).catch(() => "unknown"),
};
