import { act, screen, userEvent } from "@testing-library/react-native";

import { renderAppHook } from "../../../../test/render-app";
import { useConfirm } from "./confirm-dialog";

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s closes the dialog and resolves to %s", async (name, expected) => {
  const { result } = await renderAppHook(useConfirm);
  const onAnswer = jest.fn();
  act(() => void result.current({ title: "Delete card?", confirmLabel: "Delete" }).then(onAnswer));

  await userEvent.press(screen.getByRole("button", { name }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
  expect(screen.queryByText("Delete card?")).toBeNull();
});
