import { expect, test } from "../support/gallery";
import { API_URL } from "../support/server-urls";

test("privacy", async ({ app, capture, page, server, t }) => {
  const client = await server.createScenario<{ userId: string }>("billing");
  await server.createScenario("other-device", { userId: client.userId });
  await app.openSignedIn(client, "/privacy");
  const lockSwitch = page.getByRole("switch", { name: t("privacy:lock.title") });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await capture("privacy");

  for (const [title, content, name] of [
    ["devices.title", "devices.advice", "devices"],
    ["notice.title", "notice.use.title", "privacy-notice"],
    ["deletion.title", "deletion.kept", "delete-account"],
  ] as const) {
    await page.getByRole("button", { name: t(`privacy:${title}`) }).click();
    await expect(page.getByText(t(`privacy:${content}`), { exact: true })).toBeVisible();
    await capture(name, { fullHeight: true });
    await page.getByRole("button", { name: t("common:actions.back") }).click();
  }

  await page.evaluate(() => localStorage.setItem("dev.biometrics", "refused"));
  await page.reload();
  await expect(page.getByText(t("privacy:lock.locked"))).toBeVisible();
  await capture("app-lock");
});

test("deletion confirmation", async ({ app, capture, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("client"), "/delete-account");
  await page.getByRole("button", { name: t("privacy:deletion.request") }).click();
  await expect(page.getByText(t("privacy:deletion.confirmTitle"))).toBeVisible();
  await capture("delete-account-confirm");
});

test("program record", async ({ app, capture, network, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("client"), "/program-record");
  await expect(page.getByText(t("privacy:record.heading"))).toBeVisible();
  await capture("program-record");

  await page.getByRole("radio", { name: t("privacy:record.periods.custom") }).click();
  await network.goOffline();
  await expect(page.getByText(t("privacy:needsConnection"))).toBeVisible();
  await capture("program-record-offline", { fullHeight: true });
});

test("public deletion page", async ({ capture, page, server }) => {
  const { email } = await server.createScenario("client");
  await page.goto(`${API_URL}/delete-account`);
  await capture("deletion-page");

  await page.getByRole("textbox").fill(email);
  await page.getByRole("button").click();
  await page.locator("#code").fill(await server.waitForCode(email, 0));
  await capture("deletion-page-code");
  await page.getByRole("button").click();
  await expect(page.getByRole("textbox")).toBeHidden();
  await capture("deletion-page-result");
});
