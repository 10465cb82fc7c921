import { screen } from "@testing-library/react-native";

import { buildAlert } from "../../../../test/inbox-factories";
import { renderApp } from "../../../../test/render-app";
import { AlertBanner } from "./alert-banner";

test("a cached alert that has expired is left out", async () => {
  const expiredAlert = buildAlert({ id: "old", title: "Old", expiresAt: "2020-01-01T00:00:00Z" });

  await renderApp(<AlertBanner alerts={[expiredAlert, buildAlert()]} />);

  expect(screen.getByText("Centers closed today")).toBeOnTheScreen();
  expect(screen.queryByText("Old")).toBeNull();
});

test("a long message is cut at a word", async () => {
  await renderApp(<AlertBanner alerts={[buildAlert({ body: "Closed ".repeat(100) })]} />);

  expect(screen.getByText(/^(Closed ){11}Closed…$/)).toBeOnTheScreen();
});
