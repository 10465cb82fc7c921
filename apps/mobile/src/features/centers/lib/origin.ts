import { openSettings } from "expo-linking";
import * as Location from "expo-location";

import { showSystemScreen } from "@/shared/lib/system-screens";

import type { Coordinates } from "./coordinates";
import { lookUpZipCode } from "./zip-codes";

/** The point that distances are measured from. It is never sent or stored. */
export type Origin = Coordinates & { placeName?: string };

export type OriginRequest = { source: "device" } | { source: "zipCode"; zipCode: string };
export type OriginFailure =
  "permissionDenied" | "positionUnavailable" | "unknownZipCode" | "zipCodesUnavailable";
export type OriginResult =
  { origin: Origin; failure?: never } | { origin?: never; failure: OriginFailure };

const MAX_POSITION_AGE_MS = 5 * 60_000;

async function locateDevice(): Promise<OriginResult> {
  try {
    const { granted } = await showSystemScreen(Location.requestForegroundPermissionsAsync);
    if (!granted) return { failure: "permissionDenied" };
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // Android may show a dialog here that asks to turn location services on.
      (await showSystemScreen(() =>
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      ));
    return { origin: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { failure: "positionUnavailable" };
  }
}

async function locateZipCode(zipCode: string): Promise<OriginResult> {
  try {
    const location = await lookUpZipCode(zipCode);
    if (!location) return { failure: "unknownZipCode" };
    const { lat, lng, city, state } = location;
    return { origin: { lat, lng, placeName: `${city}, ${state}` } };
  } catch {
    return { failure: "zipCodesUnavailable" };
  }
}

export function resolveOrigin(request: OriginRequest): Promise<OriginResult> {
  return request.source === "device" ? locateDevice() : locateZipCode(request.zipCode);
}

/** After a final denial the system shows no prompt, and only its settings can grant location. */
export async function openSettingsIfLocationBlocked(): Promise<void> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted && !canAskAgain) await openSettings();
}
