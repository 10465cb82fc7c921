import { act, fireEvent, screen } from "@testing-library/react-native";

import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildRefusal, mockApi } from "../../../../test/server";
import { PrivacyScreen } from "./privacy-screen";

test.each([
  ["confirmed", true],
  ["refused", false],
  ["unavailable", false],
] as const)("a %s prompt leaves the app lock enabled: %s", async (result, expected) => {
  const { adapters, store } = await renderApp(<PrivacyScreen />);
  adapters.biometrics.authenticate.mockResolvedValue(result);

  await act(async () => fireEvent(screen.getByLabelText("App lock"), "valueChange", true));

  expect(store.getState().device.preferences.isAppLockEnabled).toBe(expected);
});

test("a refused download says why and shares nothing", async () => {
  mockApi("GET /me/export", buildRefusal(429, "rate_limited", "Try again in 60 min."));
  const { adapters } = await renderApp(<PrivacyScreen />);

  await press(/Download my data/);

  expect(await screen.findByText("Try again in 60 min.")).toBeOnTheScreen();
  expect(adapters.fileSharing.share).not.toHaveBeenCalled();
});
