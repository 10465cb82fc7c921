import Constants from "expo-constants";
import { Platform } from "react-native";

import type { AppConfig } from "@/shared/lib/config";

/** Reads `dev.<name>` from localStorage, where end-to-end tests configure the browser preview. */
export function readPreviewSetting(name: string): string | null {
  return Platform.OS === "web" ? localStorage.getItem(`dev.${name}`) : null;
}

/** The machine that serves the bundle also runs the API and the stand-ins. */
function buildDevServerUrl(port: string): string {
  const host = Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${host ?? "localhost"}`).hostname}:${port}`;
}

export const devConfig: AppConfig & { gatewayUrl: string } = {
  apiUrl:
    readPreviewSetting("apiUrl") ?? buildDevServerUrl(process.env.EXPO_PUBLIC_API_PORT ?? "8000"),
  gatewayUrl:
    readPreviewSetting("gatewayUrl") ??
    buildDevServerUrl(process.env.EXPO_PUBLIC_FAKE_GATEWAY_PORT ?? "8100"),
  helpPhone: process.env.EXPO_PUBLIC_HELP_PHONE ?? "+12145550142",
};
