import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { AppProviders } from "@/root/app-providers";
import type { BiometricsResult } from "@/shared/adapters/biometrics";
import { Text } from "@/shared/components";
import { showSystemScreen } from "@/shared/lib/system-screens";

import { createFakeAdapters } from "../../../../test/fakes/fake-adapters";
import { launchStore } from "../../../../test/launch-store";
import { press } from "../../../../test/press";
import { API_URL } from "../../../../test/server";
import { SYSTEM_SCREEN_GRACE_MS } from "../lib/watch-backgrounding";
import { AppLockGate } from "./app-lock-gate";

const CONFIG = { apiUrl: API_URL, helpPhone: "+18005550100" };

const listeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

const changeAppState = (status: AppStateStatus) =>
  act(async () => [...listeners].forEach((listener) => listener(status)));
const isContentShown = () => screen.queryByText("Balance") !== null;

/** The prompt at launch gives `launchResult`; each later one is refused. */
async function launchApp(
  launchResult: BiometricsResult,
  { isAppLockEnabled = true, isGuest = false } = {},
) {
  await AsyncStorage.setItem("preferences", JSON.stringify({ isAppLockEnabled }));
  const adapters = createFakeAdapters();
  adapters.biometrics.authenticate.mockResolvedValue("refused").mockResolvedValueOnce(launchResult);
  const app = await launchStore({ adapters, session: isGuest ? null : undefined });
  // As in `AppRoot`, no router surrounds the gate.
  render(
    <AppProviders adapters={adapters} config={CONFIG} store={app.store}>
      <AppLockGate>
        <Text>Balance</Text>
      </AppLockGate>
    </AppProviders>,
  );
  await act(async () => undefined);
  return app;
}

test("a refused prompt at launch hides the content and offers the help number", async () => {
  await launchApp("refused");

  expect(isContentShown()).toBe(false);
  expect(screen.getByRole("button", { name: /555-0100/ })).toBeOnTheScreen();
});

test("the button asks again and unlocks", async () => {
  const { adapters } = await launchApp("refused");
  adapters.biometrics.authenticate.mockResolvedValue("confirmed");

  await press("Open Milepost");

  expect(isContentShown()).toBe(true);
});

test("leaving locks, and returning asks", async () => {
  const { adapters } = await launchApp("confirmed");

  await changeAppState("background");
  expect(isContentShown()).toBe(false);

  await changeAppState("active");
  expect(adapters.biometrics.authenticate).toHaveBeenCalledTimes(2);
});

test("an inactive moment, such as the Face ID prompt, does not lock", async () => {
  await launchApp("confirmed");

  await changeAppState("inactive");
  await changeAppState("active");

  expect(isContentShown()).toBe(true);
});

test("returning from a system screen does not lock", async () => {
  await launchApp("confirmed");

  await showSystemScreen(async () => changeAppState("background"));
  await changeAppState("active");

  expect(isContentShown()).toBe(true);
});

test("a system screen left open past the grace period locks", async () => {
  await launchApp("confirmed");
  await showSystemScreen(async () => changeAppState("background"));

  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + SYSTEM_SCREEN_GRACE_MS + 1);
  await changeAppState("active");
  clock.mockRestore();

  expect(isContentShown()).toBe(false);
});

test("a phone whose passcode was removed opens with the lock off", async () => {
  const { store } = await launchApp("unavailable");

  expect(isContentShown()).toBe(true);
  expect(store.getState().device.preferences.isAppLockEnabled).toBe(false);
});

test("a guest is never locked out", async () => {
  await launchApp("refused", { isGuest: true });

  expect(isContentShown()).toBe(true);
});

test("content is hidden in the app switcher with the lock off", async () => {
  const { adapters } = await launchApp("refused", { isAppLockEnabled: false });

  expect(isContentShown()).toBe(true);
  expect(adapters.appSwitcher.hideContent).toHaveBeenCalledTimes(1);
});
