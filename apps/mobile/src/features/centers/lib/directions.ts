import * as Linking from "expo-linking";
import { Platform } from "react-native";

import type { Coordinates } from "./coordinates";

/** Opens the phone's map app at `destination`. The link leaves out the center's name. */
export function openDirections({
  lat,
  lng,
  addressText,
}: Coordinates & { addressText: string }): void {
  const address = encodeURIComponent(addressText);
  const url = Platform.select({
    android: `geo:${lat},${lng}?q=${address}`,
    default: `https://maps.apple.com/?daddr=${address}`,
  });
  void Linking.openURL(url);
}
