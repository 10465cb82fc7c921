import { screen } from "@testing-library/react-native";

import { Text } from "@/shared/components";

import { press } from "../../test/press";
import { renderApp } from "../../test/render-app";
import { ErrorBoundary } from "./error-boundary";

test("a screen that crashes can be retried", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const getContent = jest.fn((): string => {
    throw new Error("Render failed.");
  });
  const Content = () => <Text>{getContent()}</Text>;
  await renderApp(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  getContent.mockReturnValue("Recovered");

  await press("Try again");

  expect(screen.getByText("Recovered")).toBeVisible();
});
