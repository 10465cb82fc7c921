import type { Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";
import { API_URL } from "../support/server-urls";

async function submitPayment(page: Page) {
  await page.getByRole("button", { name: /^Pay \$/ }).click();
  await page.getByRole("button", { name: "Confirm payment" }).click();
}

async function expectReceipt(page: Page) {
  await expect(page.getByRole("heading", { name: "Payment received" })).toBeVisible({
    timeout: 30_000,
  });
}

test(
  "paying the balance shows the receipt, tops the history and clears the balance",
  { tag: "@acceptance-5" },
  async ({ app, page, server }) => {
    await app.openSignedIn(await server.createScenario("billing", { paidMonthCount: 2 }));

    await page.getByRole("button", { name: "Pay", exact: true }).click();
    await submitPayment(page);

    await expectReceipt(page);
    await page.getByRole("button", { name: "Done" }).click();
    await expect(page.getByRole("button", { name: /^Nothing due, \$0\.00/ })).toBeVisible();
    await page.getByRole("tab", { name: "Payments" }).click();
    await expect(page.getByRole("button", { name: /Visa 4242/ }).first()).toContainText("$120.00");
  },
);

test("a declined payment is made with another card", async ({ app, page, server }) => {
  const client = await server.createScenario("billing", { cards: ["soft_decline", "mastercard"] });
  await app.openSignedIn(client, "/pay");
  await submitPayment(page);
  await expect(page.getByText(/does not have enough funds for \$120\.00/)).toBeVisible({
    timeout: 30_000,
  });

  await page.getByRole("button", { name: "Use another card" }).click();
  await page.getByRole("radio", { name: /Mastercard ending 4444/ }).click();
  await submitPayment(page);

  await expectReceipt(page);
});

test("a payment whose response is lost is charged once", async ({ app, page, server }) => {
  const client = await server.createScenario("billing");
  await app.openSignedIn(client, "/pay");
  await page.route(
    `${API_URL}/payments`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole("radio", { name: "Half" }).click();
  await submitPayment(page);

  await page.getByRole("button", { name: "Try again" }).click();

  await expectReceipt(page);
  expect(await server.callApi(client, "/payments")).toMatchObject({
    items: [{ amountCents: 6000 }],
  });
});

test("a pending payment resumes after a relaunch", async ({ app, page, server }) => {
  await app.openSignedIn(
    await server.createScenario("billing", { cards: ["confirm_late"] }),
    "/pay",
  );
  await submitPayment(page);
  await expect(page.getByText("Processing your payment")).toBeVisible();

  await page.reload();

  await expect(page.getByText("Processing your payment")).toBeVisible();
});

test("a client with no card adds one on the processor's page and pays", async ({
  app,
  page,
  server,
}) => {
  await app.openSignedIn(await server.createScenario("billing", { cards: [] }), "/pay");
  const popupPromise = page.waitForEvent("popup");
  await page.getByRole("button", { name: "Add a card to pay" }).click();
  const cardPage = await popupPromise;

  await cardPage.getByRole("button", { name: /Mastercard/ }).click();
  await cardPage.getByRole("button", { name: "Save card" }).click();
  await submitPayment(page);

  await expectReceipt(page);
  await expect(page.getByText("Mastercard ending 4444", { exact: true })).toBeVisible();
});

test("a history of 10,000 payments loads by page and mounts few rows", async ({
  app,
  page,
  server,
}) => {
  await app.openSignedIn(
    await server.createScenario("billing", { longHistoryCount: 10_000 }),
    "/payments",
  );
  const rows = page.getByRole("button", { name: /Visa 4242/ });
  let pageCount = 0;
  page.on("response", (response) => {
    if (response.url().includes("/payments?cursor=")) pageCount += 1;
  });
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(pageCount).toBeGreaterThanOrEqual(10);
  }).toPass({ intervals: [100], timeout: 40_000 });

  expect(await rows.count()).toBeLessThan(60);
});
