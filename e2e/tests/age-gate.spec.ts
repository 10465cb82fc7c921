import { expect, test } from "../support/fixtures";

test(
  "a minor's device signal blocks the app and stores only the flag",
  { tag: "@acceptance-1" },
  async ({ app, page, t }) => {
    await app.openSignedOut("/", "minor");

    await expect(page.getByText(t("ageGate:blocked.title"))).toBeVisible();
    const storedEntries = await page.evaluate(() => Object.entries(localStorage));
    expect(storedEntries.filter(([key]) => !key.startsWith("dev."))).toEqual([
      ["ageGatePassed", "false"],
    ]);
  },
);

test("a link does not get past the block", async ({ app, page, t }) => {
  await app.openSignedOut("/centers", "minor");

  await expect(page.getByText(t("ageGate:blocked.title"))).toBeVisible();
});

test("with no signal the question is asked once", async ({ app, page, t }) => {
  await app.openSignedOut("/", "unknown");
  await page.getByRole("button", { name: t("ageGate:question.yes") }).click();
  await expect(page).toHaveURL("/welcome");

  await page.reload();

  await expect(page.getByText(t("auth:welcome.tagline"))).toBeVisible();
});
