import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Switch } from "react-native";

import type { PreferencesRead } from "@/shared/api/generated";

import { buildPreferences } from "../../../../test/inbox-factories";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, mockApi } from "../../../../test/server";
import { PreferencesScreen } from "./preferences-screen";

async function renderPreferences(overrides: Partial<PreferencesRead> = {}) {
  mockApi("GET /preferences", buildPreferences(overrides));
  const requests = mockApi("PUT /preferences");
  const { adapters } = await renderApp(<PreferencesScreen />);
  await screen.findByText("Always on");
  return { adapters, requests };
}

/** Reads React Native's `Switch`, since its host component names these props by platform. */
function getSwitchProps(channel: string) {
  return screen
    .UNSAFE_getAllByType(Switch)
    .find(({ props }) => props["aria-label"] === `Billing: ${channel}`)?.props;
}

function setSwitch(channel: string, value: boolean) {
  fireEvent(screen.getByLabelText(`Billing: ${channel}`), "valueChange", value);
}

function buildUpdate(channels: string[]) {
  return { items: [{ category: "billing", channels }] };
}

test("turning a channel off saves its category", async () => {
  const { requests } = await renderPreferences();

  setSwitch("Email", false);

  await waitFor(() => expect(requests[0]?.body).toEqual(buildUpdate(["push"])));
});

test("texts are saved only after consent", async () => {
  const { requests } = await renderPreferences();

  setSwitch("Text", true);
  expect(
    await screen.findByText(/automated texts from Milepost at \(214\) 555-0110/),
  ).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
  await userEvent.press(screen.getByRole("button", { name: "I agree" }));

  await waitFor(() => expect(requests[0]?.body).toEqual(buildUpdate(["push", "email", "sms"])));
});

test("declining consent saves nothing", async () => {
  const { requests } = await renderPreferences();

  setSwitch("Phone call", true);
  await userEvent.press(await screen.findByRole("button", { name: "Cancel" }));

  expect(requests).toHaveLength(0);
});

test("consent already on record is not asked again", async () => {
  const { requests } = await renderPreferences({ consentedChannels: ["sms"] });

  setSwitch("Text", true);

  await waitFor(() => expect(requests).toHaveLength(1));
});

test("a failed save is shown and the switch goes back", async () => {
  await renderPreferences();
  mockApi("PUT /preferences", buildNetworkFailure());

  setSwitch("Email", false);

  expect(await screen.findByText(/can't reach Milepost/)).toBeOnTheScreen();
  expect(getSwitchProps("Email")?.value).toBe(true);
});

test("text is unavailable without a phone number", async () => {
  await renderPreferences({ phone: null });

  expect(getSwitchProps("Text")?.disabled).toBe(true);
  expect(screen.getByText("Add a phone number to get texts and calls.")).toBeOnTheScreen();
});

test("switches are disabled offline, with the reason", async () => {
  const { adapters } = await renderPreferences();

  act(() => adapters.network.setOnline(false));

  expect(await screen.findByText("Offline · connect to make changes")).toBeOnTheScreen();
  expect(getSwitchProps("Push")?.disabled).toBe(true);
});
