import { act, screen, userEvent } from "@testing-library/react-native";

import { draftSaved } from "@/shared/store/drafts-slice";

import { renderAppHook } from "../../../../test/render-app";
import { mockApi } from "../../../../test/server";
import { useSignOut } from "./use-sign-out";

test("a confirmed sign-out ends the session", async () => {
  mockApi("POST /auth/sign-out");
  const { result, store } = await renderAppHook(useSignOut);

  act(() => void result.current());
  await userEvent.press(await screen.findByRole("button", { name: "Sign out" }));

  expect(store.getState().session.current).toBeNull();
});

test("unsent input is warned of, and is kept if the client cancels", async () => {
  const { result, store } = await renderAppHook(useSignOut);
  act(() => void store.dispatch(draftSaved({ key: "note", value: "Unsent" })));

  act(() => void result.current());
  expect(await screen.findByText(/haven't been sent/)).toBeVisible();
  await userEvent.press(screen.getByRole("button", { name: "Cancel" }));

  expect(store.getState().drafts).toEqual({ note: "Unsent" });
});
