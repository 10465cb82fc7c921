import { screen, userEvent } from "@testing-library/react-native";

/** Waits for the control named `name`, then presses it. */
export async function press(name: string | RegExp, role = "button"): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
