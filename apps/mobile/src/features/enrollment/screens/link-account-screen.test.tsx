import { screen, userEvent } from "@testing-library/react-native";

import { buildAccount } from "../../../../test/factories";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { buildRefusal, mockApi } from "../../../../test/server";
import { LinkAccountScreen } from "./link-account-screen";

async function linkAccount(licenceLast4: string) {
  const app = await renderApp(<LinkAccountScreen />);
  await userEvent.paste(screen.getByLabelText("Account number"), "1000-0522");
  await userEvent.paste(screen.getByLabelText(/^Last 4/), licenceLast4);
  await press("Link account");
  return app;
}

test("a linked account becomes the selected one", async () => {
  mockApi("POST /accounts/link", buildAccount({ id: "account-2" }));

  const { store } = await linkAccount("0263");

  await screen.findByText(/is linked/);
  expect(store.getState().selectedAccountId).toBe("account-2");
});

test("fewer than four characters are refused on the phone", async () => {
  await linkAccount("263");

  expect(await screen.findByText("Enter the last 4 characters.")).toBeVisible();
});

test("a refusal shows the server's message", async () => {
  mockApi("POST /accounts/link", buildRefusal(400, "link_failed", "We could not link it."));

  await linkAccount("0000");

  expect(await screen.findByText("We could not link it.")).toBeVisible();
});
