import { expect, test } from "../support/fixtures";

test(
  "the card that autopay uses cannot be deleted",
  { tag: "@acceptance-8" },
  async ({ app, page, server }) => {
    const client = await server.createScenario("billing", { hasAutopay: true });
    await app.openSignedIn(client);

    await page.getByRole("tab", { name: "Payments" }).click();
    await page.getByRole("button", { name: /Payment methods/ }).click();
    await page.getByRole("button", { name: /^Visa ending 4242/ }).click();
    await page.getByRole("button", { name: "Delete card" }).click();

    await expect(page.getByText("Autopay uses this card")).toBeVisible();
    await page.getByRole("button", { name: "Go to Autopay" }).click();
    await expect(page.getByRole("switch", { name: "Autopay" })).toBeChecked();
    expect(await server.callApi(client, "/payment-methods")).toMatchObject({
      items: [{ last4: "4242" }],
    });
  },
);

test("authorizing autopay schedules its next run", async ({ app, page, server }) => {
  await app.openSignedIn(await server.createScenario("billing"), "/autopay");

  await page.getByRole("switch", { name: "Autopay" }).click();
  await page.getByRole("button", { name: /of each month/ }).click();
  await page.getByRole("radio", { name: "20", exact: true }).click();
  await page.getByRole("checkbox", { name: "I agree to the authorization" }).click();
  await page.getByRole("button", { name: "Turn on autopay" }).click();

  await expect(page.getByRole("heading", { name: /^\w+ 20, \d{4}$/ })).toBeVisible();
});

test("deleting the default card promotes the remaining one", async ({ app, page, server }) => {
  const client = await server.createScenario("billing", { cards: ["succeed", "mastercard"] });
  await app.openSignedIn(client, "/payment-methods");

  await page.getByRole("button", { name: /^Visa ending 4242/ }).click();
  await page.getByRole("button", { name: "Delete card" }).click();
  await page
    .getByRole("dialog", { name: /^Delete Visa/ })
    .getByRole("button", { name: "Delete card" })
    .click();

  await expect(
    page.getByRole("button", { name: /^Mastercard ending 4444, Default/ }),
  ).toBeVisible();
});
