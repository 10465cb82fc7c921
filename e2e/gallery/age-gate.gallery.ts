import { expect, test } from "../support/gallery";

test("age gate", async ({ app, capture, page, t }) => {
  await app.openSignedOut("/", "unknown");
  await expect(page.getByText(t("ageGate:question.title"))).toBeVisible();
  await capture("question");

  await page.getByRole("button", { name: t("ageGate:question.no") }).click();
  await expect(page.getByText(t("ageGate:confirmMinor.message"))).toBeVisible();
  await capture("confirm-minor");

  await page.getByRole("button", { name: t("ageGate:confirmMinor.confirm"), exact: true }).click();
  await expect(page.getByText(t("ageGate:blocked.title"))).toBeVisible();
  await capture("blocked");
});
