import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render } from "@testing-library/react-native";
import { ExpoRoot, useGlobalSearchParams, usePathname } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Profiler, type PropsWithChildren, type ReactElement, type ReactNode } from "react";

import { AppProviders } from "@/root/app-providers";
import { OverlayProvider } from "@/shared/components";
import type { Language } from "@/shared/i18n/language";
import { AGE_GATE_KEY, savePreferences } from "@/shared/store/device-thunks";

import { type LaunchedStore, type LaunchOptions, launchStore } from "./launch-store";
import { API_URL } from "./server";
import { recordStrayTexts } from "./stray-text";

const CONFIG = { apiUrl: API_URL, helpPhone: "+18005550100" };

// expo-router's matchers call these getters on `screen`.
const routeGetters = { getPathname: jest.fn(), getSearchParams: jest.fn() };

function RouteProbe({ children }: PropsWithChildren): ReactNode {
  routeGetters.getPathname.mockReturnValue(usePathname());
  routeGetters.getSearchParams.mockReturnValue(useGlobalSearchParams());
  return children;
}

interface RenderOptions extends LaunchOptions {
  /** False stores no result, so the age gate runs. */
  hasPassedAgeGate?: boolean;
  language?: Language;
  /** What `useLocalSearchParams` returns in a rendered element. */
  params?: Record<string, string>;
}

/**
 * Renders an element, or the whole app at a path, with the real store and fake adapters. An element
 * that navigates lands on a blank route, so `expect(screen).toHavePathname` works for both. A
 * second call in one test finds the storage of the first, like a restart.
 */
export async function renderApp(
  target: ReactElement | string,
  { hasPassedAgeGate = true, language, params, ...launchOptions }: RenderOptions = {},
): Promise<LaunchedStore> {
  if (hasPassedAgeGate) await AsyncStorage.setItem(AGE_GATE_KEY, "true");
  const app = await launchStore(launchOptions);
  const { adapters, store } = app;
  if (language) await store.dispatch(savePreferences({ language }));

  const isPath = typeof target === "string";
  const routes = isPath ? "./src/app" : { index: () => target, "[...path]": () => null };
  // expo-router's own renderRouter installs fake timers, under which no response would arrive.
  const view = render(
    <Profiler id="app" onRender={recordStrayTexts}>
      <AppProviders adapters={adapters} config={CONFIG} store={store}>
        <OverlayProvider>
          <ExpoRoot
            context={getMockContext(routes)}
            location={isPath ? target : `/?${new URLSearchParams(params)}`}
            wrapper={RouteProbe}
          />
        </OverlayProvider>
      </AppProviders>
    </Profiler>,
  );
  Object.assign(view, routeGetters);
  await act(async () => undefined);

  return app;
}

/** Runs `useHook` inside the app, as `renderHook` does. */
export async function renderAppHook<Result>(useHook: () => Result, options?: RenderOptions) {
  const result = {} as { current: Result };
  const report = (value: Result) => void (result.current = value);

  function HookProbe(): null {
    report(useHook());
    return null;
  }

  return { result, ...(await renderApp(<HookProbe />, options)) };
}
