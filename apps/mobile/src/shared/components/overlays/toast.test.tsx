import { act, screen } from "@testing-library/react-native";

import { renderAppHook } from "../../../../test/render-app";
import { useToast } from "./toast";

test("a new toast replaces the one that is showing", async () => {
  const { result } = await renderAppHook(useToast);
  act(() => result.current.showSuccess("First"));

  act(() => result.current.showSuccess("Second"));

  expect(screen.queryByText("First")).toBeNull();
  expect(screen.getByText("Second")).toBeOnTheScreen();
});
