import { act, screen, waitFor } from "@testing-library/react-native";

import type { AccountRead } from "@/shared/api/generated";

import { buildAccount } from "../../../../test/factories";
import { renderAppHook } from "../../../../test/render-app";
import { buildPage, mockApi } from "../../../../test/server";
import { pickFile } from "./pick-file";
import { useInterruptedPickRedirect } from "./use-interrupted-pick-redirect";

const TARGET = { accountId: "account-1", docType: "court_order", title: "Court order" };

async function restartWithCameraOpen(status: AccountRead["status"]): Promise<void> {
  mockApi("GET /accounts", buildPage([buildAccount({ status })]));
  const { adapters, store } = await renderAppHook(useInterruptedPickRedirect);
  adapters.filePicker.pick.mockReturnValue(new Promise(() => undefined));
  act(() => void store.dispatch(pickFile(TARGET, "camera")));
  await waitFor(() => expect(adapters.filePicker.pick).toHaveBeenCalled());
  screen.unmount();

  await renderAppHook(useInterruptedPickRedirect, { adapters });
}

test.each([
  ["active", "/documents"],
  ["enrolling", "/enroll"],
] as const)("a restart with the camera open for an %s account opens %s", async (status, path) => {
  await restartWithCameraOpen(status);

  await waitFor(() => expect(screen).toHavePathname(path));
});
