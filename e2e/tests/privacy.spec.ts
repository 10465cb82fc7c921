import { readFile } from "node:fs/promises";

import { expect, test } from "../support/fixtures";
import { API_URL } from "../support/server-urls";

const DOWNLOADS = [
  { path: "/program-record", button: "Share or save PDF", signature: "%PDF" },
  { path: "/privacy", button: "Download my data", signature: "PK\x03\x04" },
];

for (const { path, button, signature } of DOWNLOADS) {
  test(`"${button}" delivers the file`, async ({ app, page, server }) => {
    await app.openSignedIn(await server.createScenario("billing"), path);
    const downloadPromise = page.waitForEvent("download");

    await page.getByRole("button", { name: button }).click();

    const content = await readFile(await (await downloadPromise).path(), "latin1");
    expect(content.slice(0, signature.length)).toBe(signature);
  });
}

test("another device can be signed out", async ({ app, page, server }) => {
  const client = await server.createScenario<{ userId: string }>("client");
  await server.createScenario("other-device", { userId: client.userId });
  await app.openSignedIn(client, "/devices");

  await page.getByRole("button", { name: /Pixel 8/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByText("You're not signed in anywhere else.")).toBeVisible();
});

test("the app lock holds after a relaunch until the phone confirms", async ({
  app,
  page,
  server,
}) => {
  await app.openSignedIn(await server.createScenario("client"), "/privacy");
  const lockSwitch = page.getByRole("switch", { name: "App lock" });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await page.evaluate(() => localStorage.setItem("dev.biometrics", "refused"));

  await page.reload();
  await expect(page.getByText("Milepost is locked")).toBeVisible();
  await expect(lockSwitch).toBeHidden();

  await page.evaluate(() => localStorage.removeItem("dev.biometrics"));
  await page.getByRole("button", { name: "Open Milepost" }).click();
  await expect(lockSwitch).toBeVisible();
});

test("a deletion request signs out, and signing in offers to withdraw it", async ({
  app,
  page,
  server,
  t,
}) => {
  const client = await server.createScenario("client");
  await app.openSignedIn(client, "/delete-account");
  await expect(page.getByText(/It is under supervision/)).toBeVisible();

  await page.getByRole("button", { name: "Request deletion" }).click();
  await page.getByRole("button", { name: "Delete and sign out" }).click();
  await expect(page.getByText(/Request received/)).toBeVisible();
  await app.signIn(client);
  await page.getByRole("button", { name: t("auth:deletion.withdraw") }).click();

  await expect(page.getByText(t("auth:deletion.withdrawn"))).toBeVisible();
});

test("the public page takes a deletion request by code", async ({ page, server }) => {
  const client = await server.createScenario("client");
  await page.goto(`${API_URL}/delete-account`);

  await page.getByLabel("Email or phone number").fill(client.email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("Code").fill(await server.waitForCode(client.email, 0));
  await page.getByRole("button", { name: "Request deletion" }).click();

  await expect(
    page.getByRole("heading", { name: "We received your deletion request" }),
  ).toBeVisible();
});
