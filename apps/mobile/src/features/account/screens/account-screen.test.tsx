import { screen } from "@testing-library/react-native";

import { buildProfile } from "../../../../test/account-factories";
import { buildAccount } from "../../../../test/factories";
import { buildHome } from "../../../../test/home-factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildNetworkFailure, buildPage, mockApi } from "../../../../test/server";
import { AccountScreen } from "./account-screen";

beforeEach(() => {
  mockApi("GET /home", buildHome());
  mockApi("GET /profile", buildProfile());
});

test("pressing an account opens Home on that account", async () => {
  mockApi(
    "GET /accounts",
    buildPage([buildAccount(), buildAccount({ id: "account-2", programType: "mobile" })]),
  );
  const { store } = await renderApp(<AccountScreen />);

  await press(/Mobile breath test/);

  expect(store.getState().selectedAccountId).toBe("account-2");
  expect(screen).toHavePathname("/home");
});

test("a user without accounts is offered enrollment and no program record", async () => {
  mockApi("GET /accounts", buildPage([]));

  await renderApp(<AccountScreen />);

  expect(await screen.findByText("Enroll in a program")).toBeOnTheScreen();
  expect(screen.queryByText("Program record")).toBeNull();
});

test("settings stay reachable when every request fails", async () => {
  mockApi("GET /accounts", buildNetworkFailure);
  mockApi("GET /profile", buildNetworkFailure);
  await renderApp(<AccountScreen />);

  await press("Settings");

  expect(screen).toHavePathname("/settings");
});
