import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { TEST_SESSION } from "../../../../test/launch-store";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, buildRefusal, mockApi } from "../../../../test/server";
import { SignInScreen } from "./sign-in-screen";

async function signIn(email: string, password: string) {
  const app = await renderApp(<SignInScreen />, { session: null });
  await userEvent.paste(screen.getByLabelText("Email"), email);
  await userEvent.paste(screen.getByLabelText("Password"), password);
  await userEvent.press(screen.getByRole("button", { name: "Sign in" }));
  return app;
}

test("the email is trimmed, the password is not, and the session starts", async () => {
  const requests = mockApi("POST /auth/password", TEST_SESSION);

  const { store } = await signIn(" jordan@example.com ", " spaces count ");

  await waitFor(() => expect(store.getState().session.current).toEqual(TEST_SESSION));
  expect(requests[0]?.body).toMatchObject({
    email: "jordan@example.com",
    password: " spaces count ",
  });
});

test("a client who has never used the app is led to sign-up", async () => {
  await renderApp(<SignInScreen />, { session: null });

  await userEvent.press(screen.getByRole("button", { name: "Set up your sign-in" }));

  expect(screen).toHavePathname("/sign-up");
});

test("invalid fields are named", async () => {
  await signIn("jordan", "");

  expect(await screen.findByText(/Enter an email address like/)).toBeVisible();
  expect(screen.getByText("Enter your password.")).toBeVisible();
});

test("a refusal shows the server's message and keeps what was typed", async () => {
  mockApi("POST /auth/password", buildRefusal(400, "wrong_credentials", "They do not match."));

  await signIn("jordan@example.com", "wrong");

  expect(await screen.findByText("They do not match.")).toBeVisible();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("jordan@example.com");
});

test("an unreachable server offers the help line", async () => {
  mockApi("POST /auth/password", buildNetworkFailure);

  await signIn("jordan@example.com", "any");

  expect(await screen.findByText(/can't reach Milepost/)).toBeVisible();
  expect(screen.getByRole("button", { name: /\(800\) 555-0100/ })).toBeVisible();
});
