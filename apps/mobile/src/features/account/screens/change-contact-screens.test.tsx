import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildUser } from "../../../../test/factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildRefusal, mockApi } from "../../../../test/server";
import { ChangePhoneScreen } from "./change-contact-screens";

async function submitPhone(phone: string) {
  await renderApp(<ChangePhoneScreen />);
  await userEvent.paste(screen.getByLabelText("Mobile number"), phone);
  await press("Send code");
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), code);
}

test("the new number is saved with the code sent to it", async () => {
  mockApi("POST /auth/code/request", {});
  const changes = mockApi("PUT /me/contact", {});

  await submitPhone("214 555 0199");
  await enterCode("123456");

  await screen.findByText("Phone number updated");
  expect(changes[0]?.body).toEqual({ phone: "+12145550199", code: "123456" });
});

test("the number on file is refused before a code is sent", async () => {
  const codeRequests = mockApi("POST /auth/code/request", {});

  await submitPhone("214 555 0142");

  expect(await screen.findByText("That is what we already have on file.")).toBeOnTheScreen();
  expect(codeRequests).toHaveLength(0);
});

test("a user without a password reauthenticates by a code to the old number", async () => {
  mockApi("GET /me", buildUser({ hasPassword: false, email: null }));
  mockApi("POST /auth/code/request", {});
  const proofs = mockApi("POST /auth/reauthenticate", {});
  const changes = mockApi("PUT /me/contact", () =>
    proofs.length > 0 ? {} : buildRefusal(403, "reauthentication_required", "Confirm."),
  );
  await submitPhone("214 555 0199");
  await enterCode("123456");

  await press(/Text me a code/);
  await enterCode("654321");

  await screen.findByText("Phone number updated");
  expect(proofs[0]?.body).toEqual({ phone: "+12145550142", code: "654321" });
  expect(changes[1]?.body).toEqual({ phone: "+12145550199", code: "123456" });
});
