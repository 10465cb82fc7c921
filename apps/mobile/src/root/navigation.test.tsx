import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { renderApp } from "../../test/render-app";

test("a double tap opens its screen once", async () => {
  await renderApp("/welcome", { session: null });
  const button = screen.getByRole("button", { name: "Become a client" });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await act(async () => router.back());

  expect(screen).toHavePathname("/welcome");
});
