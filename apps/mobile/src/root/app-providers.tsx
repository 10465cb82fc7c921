import { useLocales } from "expo-localization";
import { type PropsWithChildren, type ReactElement, useEffect, useLayoutEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { type Adapters, AdaptersContext } from "@/shared/adapters/adapters";
import { resolveLanguage } from "@/shared/i18n/language";
import { type AppConfig, ConfigContext } from "@/shared/lib/config";
import { useDevicePreferences } from "@/shared/store/use-device-preferences";
import { ThemeProvider } from "@/shared/theme";

import type { AppStore } from "./create-store";
import { i18n } from "./i18n/i18n";
import { watchDevice } from "./watch-device";

interface AppProvidersProps extends PropsWithChildren {
  adapters: Adapters;
  config: AppConfig;
  store: AppStore;
}

function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const preferences = useDevicePreferences();
  const language = resolveLanguage(preferences.language, useLocales());

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={preferences.theme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

export function AppProviders({
  adapters,
  config,
  store,
  children,
}: AppProvidersProps): ReactElement {
  useEffect(() => watchDevice(store, adapters.network), [store, adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ConfigContext value={config}>
            <AdaptersContext value={adapters}>
              <StoreProvider store={store}>
                <PreferencesProvider>{children}</PreferencesProvider>
              </StoreProvider>
            </AdaptersContext>
          </ConfigContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
