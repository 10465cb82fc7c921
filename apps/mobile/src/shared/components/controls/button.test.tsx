import { act, screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "../../../../test/render-app";
import { Button } from "./button";

test("a second tap does nothing until the handler's promise settles", async () => {
  let finishRequest: () => void;
  const onPress = jest.fn(() => new Promise<void>((resolve) => (finishRequest = resolve)));
  await renderApp(<Button label="Pay" onPress={onPress} />);
  const button = screen.getByRole("button", { name: "Pay" });

  await userEvent.press(button);
  await userEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();
  await act(async () => finishRequest());
  expect(button).not.toBeBusy();
});

test.each(["isDisabled", "isBusy"])("a button with %s ignores taps", async (propName) => {
  const onPress = jest.fn();
  await renderApp(<Button label="Pay" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole("button", { name: "Pay" }));

  expect(onPress).not.toHaveBeenCalled();
});
