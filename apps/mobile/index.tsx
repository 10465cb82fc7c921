import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "@/root/app-root";
import { createDeviceAdapters } from "@/root/device-adapters";
import { i18n } from "@/root/i18n/i18n";
import { parseReleaseConfig } from "@/root/release-config";
import { createDevicePushGateway } from "@/shared/adapters/device-push-gateway";

const adapters = createDeviceAdapters(
  createDevicePushGateway((channelId) => i18n.t(`inbox:push.channels.${channelId}`)),
);
const config = parseReleaseConfig({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  helpPhone: process.env.EXPO_PUBLIC_HELP_PHONE,
});

function App(): ReactElement {
  return <AppRoot adapters={adapters} config={config} />;
}

registerRootComponent(App);
