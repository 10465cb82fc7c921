import type { Page } from "@playwright/test";

import type { Translate } from "./translate";

export async function sendNote(page: Page, t: Translate, text: string): Promise<void> {
  await page.getByLabel(t("notes:composer.label")).fill(text);
  await page.getByRole("button", { name: t("notes:composer.send"), exact: true }).click();
}

/** Sets what the dev push gateway reports. It takes effect with the reload that this performs. */
export async function setPushPermission(
  page: Page,
  permission: "undetermined" | "denied",
): Promise<void> {
  await page.evaluate(`localStorage.setItem("dev.pushPermission", "${permission}")`);
  await page.reload();
}

/** Call it before opening the app. Resolves once the server has stored the device's token. */
export async function waitForPushToken(page: Page): Promise<string> {
  const response = await page.waitForResponse(
    (candidate) => candidate.url().endsWith("/push-device") && candidate.status() === 204,
  );
  return (response.request().postDataJSON() as { token: string }).token;
}
