import type { Page } from "@playwright/test";

import type { App } from "./app";
import type { Translate } from "./translate";

/** Opens the finder from Welcome, as a guest. */
export async function openFinder(app: App, page: Page, t: Translate): Promise<void> {
  await app.openSignedOut("/");
  await page.getByRole("button", { name: t("auth:welcome.findCenter") }).click();
}
