import { screen } from "@testing-library/react-native";

import { buildAccount } from "../../../test/factories";
import { press } from "../../../test/press";
import { renderApp } from "../../../test/render-app";
import { buildPage, mockApi } from "../../../test/server";
import { NoAccountState } from "./no-account-state";

test.each([
  ["Become a client", [], "/enroll"],
  ["Continue enrolling", [buildAccount({ status: "enrolling" })], "/enroll"],
  ["I already have an account", [], "/link-account"],
])("%s leads a user without an account onward", async (label, accounts, expectedPath) => {
  mockApi("GET /accounts", buildPage(accounts));
  await renderApp(<NoAccountState />);

  await press(label);

  expect(screen).toHavePathname(expectedPath);
});
