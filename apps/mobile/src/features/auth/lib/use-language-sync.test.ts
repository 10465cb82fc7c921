import { act, waitFor } from "@testing-library/react-native";

import { savePreferences } from "@/shared/store/device-thunks";

import { buildUser } from "../../../../test/factories";
import { renderAppHook } from "../../../../test/render-app";
import { mockApi } from "../../../../test/server";
import { useLanguageSync } from "./use-language-sync";

test("the server learns the app's language", async () => {
  mockApi("GET /me", buildUser({ language: "en" }));
  const requests = mockApi("PUT /me/language");

  await renderAppHook(useLanguageSync, { language: "es" });

  await waitFor(() => expect(requests[0]?.body).toEqual({ language: "es" }));
});

test("a language chosen offline is sent on reconnect", async () => {
  const requests = mockApi("PUT /me/language");
  const { adapters, store } = await renderAppHook(useLanguageSync);
  act(() => adapters.network.setOnline(false));
  await act(() => store.dispatch(savePreferences({ language: "es" })));

  act(() => adapters.network.setOnline(true));

  await waitFor(() => expect(requests[0]?.body).toEqual({ language: "es" }));
});
