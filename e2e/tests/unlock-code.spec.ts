import { expect, test } from "../support/fixtures";

const CODE_PATTERN = /^\d{4} \d{4}$/;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

test(
  "an interlock client gets a code that is valid for 7 days",
  { tag: "@acceptance-6" },
  async ({ app, page, server }) => {
    await app.openSignedIn(await server.createScenario("billing"), "/unlock-code");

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

test("a code is readable after a relaunch that cannot reach the server", async ({
  app,
  network,
  page,
  server,
}) => {
  await app.openSignedIn(
    await server.createScenario("billing", { hasUnlockCode: true }),
    "/unlock-code",
  );
  const code = await page.getByText(CODE_PATTERN).innerText();
  // The cache is written to storage shortly after a response.
  await page.waitForTimeout(1500);
  await network.failRequests("GET /*");
  await network.failRequests("GET /unlock-codes/offer");

  await page.reload();

  await expect(page.getByText(code)).toBeVisible();
  await expect(page.getByRole("button", { name: /Call for help/ })).toBeVisible();
});
