import { act, screen } from "@testing-library/react-native";

import { expireSession } from "@/shared/store/session-thunks";

import { renderApp } from "../../../../test/render-app";
import { WelcomeScreen } from "./welcome-screen";

test("after an expired session, Sign in is the first action", async () => {
  const { store } = await renderApp(<WelcomeScreen />);

  await act(() => store.dispatch(expireSession()));

  const [firstAction] = screen.getAllByRole("button", { name: /^(Sign in|Become a client)$/ });
  expect(firstAction).toHaveAccessibleName("Sign in");
});
