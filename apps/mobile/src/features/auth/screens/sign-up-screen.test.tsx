import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { renderApp } from "../../../../test/render-app";
import { buildRefusal, mockApi } from "../../../../test/server";
import { SignUpScreen } from "./sign-up-screen";

async function requestTextCode(phone: string) {
  await renderApp(<SignUpScreen />, { session: null });
  await userEvent.paste(screen.getByLabelText("Mobile number"), phone);
  await userEvent.press(screen.getByRole("button", { name: "Text me a code" }));
}

test.each(["2145550142", "+1 (214) 555-0142"])("a code goes to %p", async (phone) => {
  const requests = mockApi("POST /auth/code/request");

  await requestTextCode(phone);

  await waitFor(() => expect(screen).toHavePathname("/verify-code"));
  expect(requests[0]?.body).toEqual({ phone: "+12145550142" });
});

test("the privacy notice opens before anything is entered", async () => {
  await renderApp(<SignUpScreen />, { session: null });

  await userEvent.press(screen.getByRole("button", { name: "Privacy notice" }));

  expect(screen).toHavePathname("/privacy-notice");
});

test("a short number is refused on the phone", async () => {
  await requestTextCode("555-0142");

  expect(await screen.findByText("Enter a 10-digit US phone number.")).toBeVisible();
});

test("the server's field error is shown", async () => {
  const refusal = buildRefusal(422, "invalid_input", "Check it.", { phone: "Not a US number." });
  mockApi("POST /auth/code/request", refusal);

  await requestTextCode("4165550142");

  expect(await screen.findByText("Not a US number.")).toBeVisible();
});
