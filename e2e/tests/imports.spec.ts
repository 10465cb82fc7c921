import { signInStaff } from "../support/back-office";
import { Wizard } from "../support/enrollment";
import { expect, test } from "../support/fixtures";
import { uploadAccounts } from "../support/imports";

test("an imported account is linked and paid", async ({ app, context, page, server, t }) => {
  const accountNumber = `IM-${crypto.randomUUID().slice(0, 8).toUpperCase()}`;
  const staffPage = await context.newPage();
  await staffPage.setViewportSize({ width: 1280, height: 800 });
  await signInStaff(staffPage);
  await uploadAccounts(staffPage, [
    `${accountNumber};Imported Sample;Mobile;Active;482;$64.50;89;1/15/45`,
  ]);
  await staffPage.getByRole("link", { name: "Import 1 new row" }).click();
  await staffPage.getByRole("dialog").getByRole("button", { name: "Import" }).click();
  await expect(staffPage.getByText("The import is complete")).toBeVisible({ timeout: 30_000 });
  await staffPage.close();

  const wizard = new Wizard(page, t);
  await app.openSignedIn(await server.createScenario("billing"), "/link-account");
  await wizard.getField("enrollment:link.accountNumber").fill(accountNumber);
  await wizard.getField("enrollment:link.licenceLast4").fill("0482");
  await wizard.getButton("enrollment:link.submit").click();
  await expect(page.getByRole("button", { name: /^Balance due, \$64\.50/ })).toBeVisible();
  await page.getByRole("button", { name: "Pay", exact: true }).click();
  await page.getByRole("button", { name: "Pay $64.50" }).click();
  await page.getByRole("button", { name: "Confirm payment" }).click();

  await expect(page.getByRole("heading", { name: "Payment received" })).toBeVisible({
    timeout: 30_000,
  });
});
