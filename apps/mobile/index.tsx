import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "@/root/app-root";
import { createDeviceAdapters } from "@/root/device-adapters";
import { parseReleaseConfig } from "@/root/release-config";

const adapters = createDeviceAdapters();
const config = parseReleaseConfig({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  helpPhone: process.env.EXPO_PUBLIC_HELP_PHONE,
});

function App(): ReactElement {
  return <AppRoot adapters={adapters} config={config} />;
}

registerRootComponent(App);
