import { screen } from "@testing-library/react-native";

import { buildForm } from "../../../../test/form-factories";
import { renderApp } from "../../../../test/render-app";
import { buildPage, mockApi } from "../../../../test/server";
import { FormsScreen } from "./forms-screen";

test("a link without an account lists the selected account's forms", async () => {
  const requests = mockApi("GET /forms", buildPage([buildForm()]));

  await renderApp(<FormsScreen />);

  expect(await screen.findByText("Program agreement")).toBeOnTheScreen();
  expect(requests[0]?.url.searchParams.get("accountId")).toBe("account-1");
});
