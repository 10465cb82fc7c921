import { expect, type Page, test } from "@playwright/test";

import { ADMIN_URL, signInStaff } from "../support/back-office";

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false });

const OPEN_FORM_BY_CONTAINER = {
  page: (page: Page) => page.goto(`${ADMIN_URL}/staff/new`),
  dialog: async (page: Page) => {
    await page.goto(`${ADMIN_URL}/staff`);
    await page.getByRole("link", { name: "Invite staff" }).click();
  },
};

for (const [container, openForm] of Object.entries(OPEN_FORM_BY_CONTAINER)) {
  test(`a form in a ${container} keeps its input when the session ends`, async ({
    context,
    page,
  }) => {
    const email = `invited-${crypto.randomUUID()}@example.com`;
    await signInStaff(page);
    await openForm(page);
    await page.getByLabel("Name", { exact: true }).fill("Invited Sample");
    await page.getByLabel("Email", { exact: true }).fill(email);
    await context.clearCookies({ name: "milepost_staff" });

    await page.getByRole("button", { name: "Send invitation" }).click();
    const signInTab = context.waitForEvent("page");
    await page.getByRole("link", { name: "Sign in again in a new tab" }).click();
    await signInStaff(await signInTab);
    await page.getByRole("button", { name: "Send invitation" }).click();

    await expect(page.getByRole("status")).toContainText(`Invited ${email}`);
  });
}
