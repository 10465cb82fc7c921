import { act, screen, userEvent } from "@testing-library/react-native";

import { draftSaved } from "@/shared/store/drafts-slice";
import { itemQueued } from "@/shared/store/outbox-slice";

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

test("unsent input is warned of", async () => {
  const { result, store } = await renderAppHook(useSignOut);
  act(() => void store.dispatch(draftSaved({ key: "note", value: "Unsent" })));

  act(() => void result.current());

  expect(await screen.findByText(/haven't been sent/)).toBeVisible();
});

test("refused progress of a finished enrollment is not warned of", async () => {
  const { result, store } = await renderAppHook(useSignOut);
  const item = {
    id: "item-1",
    endpointName: "saveEnrollmentProgress",
    args: {},
    createdAt: "2027-01-10T18:00:00Z",
    replaceKey: "enrollment",
    refusal: { kind: "refusal", status: 404, code: "not_found", message: "Not found." },
  } as const;
  act(() => void store.dispatch(itemQueued(item)));

  act(() => void result.current());

  expect(await screen.findByRole("button", { name: "Sign out" })).toBeVisible();
});

test("canceling keeps unsent input", async () => {
  const { result, store } = await renderAppHook(useSignOut);
  act(() => void store.dispatch(draftSaved({ key: "note", value: "Unsent" })));

  act(() => void result.current());
  await userEvent.press(await screen.findByRole("button", { name: "Cancel" }));

  expect(store.getState().drafts).toEqual({ note: "Unsent" });
});
