import { expect, test } from "../support/fixtures";

const CODE_PATTERN = /^\d{4} \d{4}$/;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

test(
  "an interlock client gets a code that is valid for 7 days",
  { tag: "@acceptance-6" },
  async ({ app, page, server }) => {
    await app.openSignedIn(await server.createScenario("billing"));

    await page.getByRole("button", { name: "Unlock code", exact: true }).click();
    await page.getByRole("button", { name: /^Buy code for/ }).click();
    await page.getByRole("button", { name: "Confirm payment" }).click();

    await expect(page.getByText(CODE_PATTERN).filter({ visible: true })).toBeVisible({
      timeout: 30_000,
    });
    const expectedDate = await page.evaluate(
      (delay) =>
        new Date(Date.now() + delay).toLocaleDateString("en-US", {
          month: "short",
          day: "numeric",
        }),
      WEEK_MS,
    );
    await expect(page.getByText(`Valid until ${expectedDate},`)).toBeVisible();
  },
);

test(
  "a check-in client has no Unlock code action",
  { tag: "@acceptance-7" },
  async ({ app, page, server }) => {
    await app.openSignedIn(await server.createScenario("billing", { programType: "checkin" }));

    await expect(page.getByRole("button", { name: "Pay", exact: true })).toBeVisible();
    await expect(page.getByRole("button", { name: "Unlock code" })).toHaveCount(0);
  },
);

test("a code bought as the app closed is on Home at the next launch, and opens offline", async ({
  app,
  network,
  page,
  server,
}) => {
  const client = await server.createScenario("billing");
  await app.openSignedIn(client, "/unlock-code");
  await network.failRequests("GET /payments/*");
  await page.getByRole("button", { name: /^Buy code for/ }).click();
  await page.getByRole("button", { name: "Confirm payment" }).click();
  await expect
    .poll(() => server.callApi(client, `/unlock-codes/offer?accountId=${client.accountId}`))
    .toMatchObject({ validCode: { status: "issued" } });

  await page.goto("/home");
  const codeRow = page.getByRole("button", { name: /Your unlock code: \d{4} \d{4}/ });
  await expect(codeRow).toBeVisible();
  await network.goOffline();
  await codeRow.click();

  await expect(page.getByText(CODE_PATTERN)).toBeVisible();
  await expect(page.getByRole("button", { name: /Call for help/ })).toBeVisible();
});
