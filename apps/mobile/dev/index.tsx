import "./preview.css";

import { registerRootComponent } from "expo";
import { type ReactElement, Suspense, use } from "react";
import { LogBox, Platform } from "react-native";

import { AppRoot } from "@/root/app-root";
import { createDeviceAdapters } from "@/root/device-adapters";
import type { Adapters } from "@/shared/adapters/adapters";

import { createPreviewAdapters } from "./adapters/preview-adapters";
import { createDevPushGateway } from "./adapters/push-gateway";
import { signInWithPresetToken } from "./preset-session";
import { devConfig } from "./settings";

// gluestack reads React Native's deprecated SafeAreaView when it loads.
LogBox.ignoreLogs(["SafeAreaView has been deprecated"]);

async function createDevAdapters(): Promise<Adapters> {
  const adapters =
    Platform.OS === "web" ? createPreviewAdapters() : createDeviceAdapters(createDevPushGateway());
  await signInWithPresetToken(adapters.secureStore);
  return adapters;
}

const adaptersPromise = createDevAdapters();

function DevApp(): ReactElement {
  return <AppRoot adapters={use(adaptersPromise)} config={devConfig} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
