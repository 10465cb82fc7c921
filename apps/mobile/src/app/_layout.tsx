import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactElement } from "react";

import { LinkResumer } from "@/root/link-resumer";
import { useAppSelector, useIsSignedIn } from "@/shared/store/hooks";
import { useTheme } from "@/shared/theme";

export default function RootLayout(): ReactElement {
  const ageGatePassed = useAppSelector((state) => state.device.ageGatePassed === true);
  const isSignedIn = useIsSignedIn();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack screenOptions={{ headerShown: false }}>
        {/* A route that its guard refuses falls back to the first screen. */}
        <Stack.Screen name="index" options={{ animation: "none" }} />
        <Stack.Protected guard={!ageGatePassed}>
          <Stack.Screen name="age-gate" options={{ animation: "none" }} />
        </Stack.Protected>
        <Stack.Protected guard={ageGatePassed}>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(guest)" options={{ animation: "fade" }} />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(client)" options={{ animation: "fade" }} />
          </Stack.Protected>
          <Stack.Screen name="centers" />
          <Stack.Screen name="privacy-notice" />
        </Stack.Protected>
      </Stack>
      <LinkResumer />
    </ThemeProvider>
  );
}
