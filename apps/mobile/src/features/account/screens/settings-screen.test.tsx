import { screen } from "@testing-library/react-native";

import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { SettingsScreen } from "./settings-screen";

test("the chosen theme survives a restart", async () => {
  await renderApp(<SettingsScreen />);
  await press("Dark", "radio");

  await renderApp(<SettingsScreen />);

  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("choosing Spanish translates the screen at once", async () => {
  await renderApp(<SettingsScreen />);

  await press("Español", "radio");

  expect(await screen.findByText("Configuración")).toBeOnTheScreen();
});
