import { screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { renderApp } from "../../../../test/render-app";
import { Button } from "../controls/button";
import { Sheet } from "./sheet";

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Cards">
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

test("the screen is hidden from screen readers only while a sheet is open", async () => {
  await renderApp(<ScreenWithSheet />);

  await userEvent.press(screen.getByRole("button", { name: "Open" }));
  expect(screen.queryByRole("button", { name: "Open" })).toBeNull();

  await userEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(screen.getByRole("button", { name: "Open" })).toBeOnTheScreen();
});
