import { screen } from "@testing-library/react-native";

import { buildChangeRequest, buildProfile } from "../../../../test/account-factories";
import { buildUser } from "../../../../test/factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { mockApi } from "../../../../test/server";
import { ProfileScreen } from "./profile-screen";

test("a pending request shows beside the name on file", async () => {
  mockApi("GET /profile", buildProfile({ changeRequests: [buildChangeRequest()] }));

  await renderApp(<ProfileScreen />);

  expect(await screen.findByRole("button", { name: /Legal name/ })).toHaveTextContent(
    /Jordan Sample.*In review.*Jordan Example/,
  );
});

test("a declined request shows the reason", async () => {
  const request = buildChangeRequest({ status: "declined", declineReason: "Upload the order." });
  mockApi("GET /profile", buildProfile({ changeRequests: [request] }));

  await renderApp(<ProfileScreen />);

  expect(await screen.findByText("Upload the order.")).toBeOnTheScreen();
});

test("a linked client's partial profile shows no address", async () => {
  mockApi("GET /profile", buildProfile({ addressLine: null, city: null, postcode: null }));

  await renderApp(<ProfileScreen />);

  expect(await screen.findByRole("button", { name: /Address/ })).toHaveTextContent(/Not added yet/);
});

test("the password row leads a user without an email to add one", async () => {
  mockApi("GET /profile", buildProfile());
  mockApi("GET /me", buildUser({ email: null, hasPassword: false }));
  await renderApp(<ProfileScreen />);

  await press(/Password/);

  expect(screen).toHavePathname("/profile/email");
});
