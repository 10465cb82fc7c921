import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { AgeStatus } from "@/shared/adapters/age-signal";

import { createFakeAdapters } from "../../../../test/fakes/fake-adapters";
import { renderApp } from "../../../../test/render-app";

const BLOCK_TITLE = "Milepost is for ages 18 and up";

function launchApp(ageStatus: AgeStatus, path = "/") {
  const adapters = createFakeAdapters();
  adapters.ageSignal.getAgeStatus.mockResolvedValue(ageStatus);
  return renderApp(path, { adapters, session: null, hasPassedAgeGate: false });
}

test("a minor's signal blocks the app and stores only the flag", async () => {
  const { adapters } = await launchApp("minor");

  expect(await screen.findByText(BLOCK_TITLE)).toBeVisible();
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([
    ["ageGatePassed", "false"],
  ]);
  expect(adapters.secureStore.items.size).toBe(0);
});

test("an adult's signal leads to Welcome with no question", async () => {
  await launchApp("adult");

  await waitFor(() => expect(screen).toHavePathname("/welcome"));
});

test("with no signal, yes leads to Welcome", async () => {
  await launchApp("unknown");

  await userEvent.press(await screen.findByRole("button", { name: "Yes, I'm 18 or older" }));

  await waitFor(() => expect(screen).toHavePathname("/welcome"));
});

test("no blocks the app once it is confirmed", async () => {
  await launchApp("unknown");

  await userEvent.press(await screen.findByRole("button", { name: "No, I'm under 18" }));
  await userEvent.press(await screen.findByRole("button", { name: "I'm under 18" }));

  expect(await screen.findByText(BLOCK_TITLE)).toBeVisible();
});

test("a no that is taken back stores nothing", async () => {
  await launchApp("unknown");

  await userEvent.press(await screen.findByRole("button", { name: "No, I'm under 18" }));
  await userEvent.press(await screen.findByRole("button", { name: "Go back" }));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a blocked phone is not asked again, and a link does not get past the block", async () => {
  await AsyncStorage.setItem("ageGatePassed", "false");

  const { adapters } = await launchApp("adult", "/sign-in");

  expect(await screen.findByText(BLOCK_TITLE)).toBeVisible();
  expect(adapters.ageSignal.getAgeStatus).not.toHaveBeenCalled();
});
