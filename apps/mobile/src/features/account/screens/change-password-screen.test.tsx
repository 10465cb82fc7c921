import { screen, userEvent } from "@testing-library/react-native";

import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildRefusal, mockApi } from "../../../../test/server";
import { ChangePasswordScreen } from "./change-password-screen";

const NEW_PASSWORD = "orange tractor window";

const requireReauthentication = () => buildRefusal(403, "reauthentication_required", "Confirm.");

async function submitNewPassword() {
  await renderApp(<ChangePasswordScreen />);
  await userEvent.paste(screen.getByLabelText("New password"), NEW_PASSWORD);
  await press("Save password");
}

async function submitCurrentPassword() {
  await userEvent.paste(await screen.findByLabelText("Current password"), "the old password");
  await press("Continue");
}

test("a stale sign-in asks for the current password and then saves", async () => {
  const proofs = mockApi("POST /auth/reauthenticate", {});
  const changes = mockApi("PUT /me/password", () =>
    proofs.length > 0 ? {} : requireReauthentication(),
  );

  await submitNewPassword();
  await submitCurrentPassword();

  await screen.findByText("Password saved");
  expect(changes[1]?.body).toEqual({ newPassword: NEW_PASSWORD });
});

test("a wrong current password resends nothing", async () => {
  mockApi("POST /auth/reauthenticate", buildRefusal(400, "wrong_password", "Not your password."));
  const changes = mockApi("PUT /me/password", requireReauthentication);

  await submitNewPassword();
  await submitCurrentPassword();

  expect(await screen.findByText("Not your password.")).toBeOnTheScreen();
  expect(changes).toHaveLength(1);
});

test("closing the reauthentication keeps the new password", async () => {
  mockApi("PUT /me/password", requireReauthentication);
  await submitNewPassword();

  await press("Close");

  expect(await screen.findByLabelText("New password")).toHaveDisplayValue(NEW_PASSWORD);
});
