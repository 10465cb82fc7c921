import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../../../../test/render-app";
import { ResendButton } from "./resend-button";

test("a new code can be requested after 30 seconds, and then the wait starts again", async () => {
  const onResend = jest.fn(async () => ({}));
  await renderApp(<ResendButton onResend={onResend} />);
  expect(screen.getByText(/Send a new code in/)).toBeVisible();

  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + 30_000);
  const button = await screen.findByRole("button", { name: "Send a new code" }, { timeout: 5_000 });
  await act(async () => fireEvent.press(button));
  clock.mockRestore();

  expect(onResend).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/Send a new code in/)).toBeVisible();
});
