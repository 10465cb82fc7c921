import { screen, userEvent, within } from "@testing-library/react-native";

import { buildDevice } from "../../../../test/account-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildPage, mockApi } from "../../../../test/server";
import { DevicesScreen } from "./devices-screen";

test("a signed-out device leaves the list", async () => {
  const currentDevice = buildDevice({ id: "session-0", deviceName: "iPhone 15", isCurrent: true });
  const signOuts = mockApi("DELETE /me/sessions/session-1", {});
  mockApi("GET /me/sessions", () =>
    buildPage(signOuts.length > 0 ? [currentDevice] : [currentDevice, buildDevice()]),
  );
  await renderApp(<DevicesScreen />);

  await press(/Pixel 8/);
  const dialog = within(await screen.findByLabelText("Sign out Pixel 8?"));
  await userEvent.press(dialog.getByRole("button", { name: "Sign out" }));

  expect(await screen.findByText("You're not signed in anywhere else.")).toBeOnTheScreen();
});
