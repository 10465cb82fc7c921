import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useState } from "react";

import { AppLockGate } from "@/features/privacy";
import type { Adapters } from "@/shared/adapters/adapters";
import { OverlayProvider } from "@/shared/components";
import type { AppConfig } from "@/shared/lib/config";

import { AppProviders } from "./app-providers";
import { createStore } from "./create-store";
import { ErrorBoundary } from "./error-boundary";
import { RestoreGate } from "./restore-gate";

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context("../app");

interface AppRootProps {
  adapters: Adapters;
  config: AppConfig;
}

export function AppRoot({ adapters, config }: AppRootProps): ReactElement {
  const [store] = useState(() => createStore(adapters, config.apiUrl));

  return (
    <AppProviders adapters={adapters} config={config} store={store}>
      <ErrorBoundary>
        <RestoreGate>
          <AppLockGate>
            <OverlayProvider>
              <ExpoRoot context={routeContext} />
            </OverlayProvider>
          </AppLockGate>
        </RestoreGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
