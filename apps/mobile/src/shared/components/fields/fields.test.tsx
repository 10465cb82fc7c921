import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "../../../../test/render-app";
import { CodeInput } from "./code-input";
import { TextField } from "./text-field";

test("a masked field reports the masked text", async () => {
  const onChangeText = jest.fn();
  const mask = [/\d/, /\d/, "/", /\d/, /\d/];
  await renderApp(<TextField label="Date" mask={mask} onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText("Date"), "0829");

  expect(onChangeText).toHaveBeenCalledWith("08/29");
});

test("a password is hidden until it is revealed", async () => {
  await renderApp(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

  await userEvent.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("an error replaces the hint", async () => {
  await renderApp(<TextField label="ZIP code" hint="Five digits" error="Unknown ZIP code" />);

  expect(screen.getByText("Unknown ZIP code")).toBeOnTheScreen();
  expect(screen.queryByText("Five digits")).toBeNull();
});

test("a pasted code completes without its separators", async () => {
  const onComplete = jest.fn();
  await renderApp(
    <CodeInput label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />,
  );

  fireEvent.changeText(screen.getByLabelText("Code"), " 123-456 ");

  expect(onComplete).toHaveBeenCalledWith("123456");
});

test("a code pasted after a wrong one replaces it", async () => {
  const onComplete = jest.fn();
  await renderApp(
    <CodeInput label="Code" value="111111" onChangeText={jest.fn()} onComplete={onComplete} />,
  );

  fireEvent.changeText(screen.getByLabelText("Code"), "111111654321");

  expect(onComplete).toHaveBeenCalledWith("654321");
});
