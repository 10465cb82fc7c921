import { Stack } from "expo-router";
import type { ReactElement } from "react";

// Puts the tabs under a screen that a link opens from a cold start, so Back leads to Home.
export const unstable_settings = { anchor: "(tabs)" };

export default function ClientLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
