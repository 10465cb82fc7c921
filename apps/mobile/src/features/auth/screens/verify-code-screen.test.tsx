import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { TEST_SESSION } from "../../../../test/launch-store";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildRefusal, mockApi } from "../../../../test/server";
import { VerifyCodeScreen } from "./verify-code-screen";

const PHONE = { phone: "+12145550142" };
const EMAIL = { email: "jordan@example.com" };
const NEW_PASSWORD = "quiet harbor lantern";

/** Refuses the first requests with `errorCodes`, in order, and then signs in. */
async function enterCode(params: Record<string, string>, ...errorCodes: string[]) {
  const requests = mockApi("POST /auth/code/verify", () => {
    const code = errorCodes.shift();
    return code ? buildRefusal(400, code, `Refused: ${code}`) : TEST_SESSION;
  });
  const { store } = await renderApp(<VerifyCodeScreen />, { session: null, params });
  fireEvent.changeText(screen.getByLabelText("6-digit code"), "123456");

  return async function waitForAcceptedBody() {
    await waitFor(() => expect(store.getState().session.current).toEqual(TEST_SESSION));
    return requests.at(-1)?.body;
  };
}

async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

test("the last digit submits the code, without creating a user", async () => {
  const waitForAcceptedBody = await enterCode(PHONE);

  expect(await waitForAcceptedBody()).toMatchObject({
    ...PHONE,
    code: "123456",
    createUser: false,
  });
});

test("a wrong code shows the server's message", async () => {
  await enterCode(PHONE, "wrong_code");

  expect(await screen.findByText("Refused: wrong_code")).toBeVisible();
});

test("requesting a new code clears the wrong one", async () => {
  mockApi("POST /auth/code/request");
  await enterCode(PHONE, "wrong_code");
  await screen.findByText("Refused: wrong_code");
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 30_000);

  await press("Send a new code");

  await screen.findByText("We sent a new code.");
  clock.mockRestore();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

test("a new number creates a user only after the client says they are new", async () => {
  const waitForAcceptedBody = await enterCode(PHONE, "user_not_found");

  await press("No, I'm new to the app");

  expect(await waitForAcceptedBody()).toMatchObject({ code: "123456", createUser: true });
});

test("a client who has signed in another way is led to sign-in", async () => {
  await enterCode(PHONE, "user_not_found");

  await press("Yes, sign in another way");

  expect(screen).toHavePathname("/sign-in");
});

test("a new email address also needs a password", async () => {
  const waitForAcceptedBody = await enterCode(EMAIL, "user_not_found");

  await press("No, I'm new to the app");
  await fillField("New password", NEW_PASSWORD);
  await press("Create my sign-in");

  expect(await waitForAcceptedBody()).toMatchObject({
    newPassword: NEW_PASSWORD,
    createUser: true,
  });
});

test("the date of birth is sent as a plain date when the server asks for it", async () => {
  const waitForAcceptedBody = await enterCode(PHONE, "dob_required");

  await fillField("Date of birth", "01011990");
  await press("Continue");

  expect(await waitForAcceptedBody()).toMatchObject({ code: "123456", dob: "1990-01-01" });
});

test("a code that expires during a later step is asked for again", async () => {
  await enterCode(PHONE, "user_not_found", "wrong_code");

  await press("No, I'm new to the app");

  expect(await screen.findByLabelText("6-digit code")).toHaveDisplayValue("");
});

test("a reset sends the code with the new password", async () => {
  const waitForAcceptedBody = await enterCode({ ...EMAIL, purpose: "reset" });

  await fillField("New password", NEW_PASSWORD);
  await press("Save password and sign in");

  expect(await waitForAcceptedBody()).toMatchObject({ code: "123456", newPassword: NEW_PASSWORD });
});

test("a reset refuses a short password on the phone", async () => {
  await enterCode({ ...EMAIL, purpose: "reset" });

  await fillField("New password", "short");
  await press("Save password and sign in");

  expect(await screen.findByText("Use at least 12 characters.")).toBeVisible();
});
