import { ADMIN_URL, signInStaff } from "../support/back-office";
import { expect, test } from "../support/gallery";

test.use({ viewport: { width: 1360, height: 900 }, isMobile: false, deviceScaleFactor: 1 });

test("access", async ({ capture, page }) => {
  await page.goto(ADMIN_URL);
  await capture("sign-in");
  await signInStaff(page);
  await page.getByRole("link", { name: "Audit log" }).click();
  await capture("audit-log");
  await page.getByRole("link", { name: "Staff", exact: true }).click();
  await page.getByRole("link", { name: "Invite staff" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await capture("staff-invitation");
});

test("queues", async ({ capture, page }) => {
  await signInStaff(page, "agent");
  await capture("today");
  await page.getByRole("link", { name: "Reply" }).first().click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await capture("note-reply");
  await page.keyboard.press("Escape");
  await page.getByRole("link", { name: "Review", exact: true }).first().click();
  await page.waitForURL("**/documents/*");
  await capture("document-review");
});

test("accounts", async ({ capture, page }) => {
  await signInStaff(page);
  await page.getByRole("link", { name: "Accounts", exact: true }).click();
  await capture("accounts");
  await page.getByLabel("Find an account").fill("4821 0937");
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Manage" }).click();
  await capture("account");
  await page.getByRole("button", { name: "Billing" }).click();
  await page.getByRole("link", { name: "Post a charge" }).click();
  await page.getByLabel("Amount").fill("12,50");
  await page.getByLabel("Description").fill("Replacement mouthpieces");
  await page.getByRole("button", { name: "Post charge" }).click();
  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible();
  await capture("charge-refused");
  await page.getByRole("link", { name: "Cancel" }).click();
  await page.getByRole("link", { name: "Book a visit" }).click();
  await capture("book-visit-already-booked");
  await page.getByRole("link", { name: "Move it" }).click();
  await page.getByRole("radio").first().check();
  await capture("move-visit");
});

test("visits", async ({ capture, page }) => {
  await signInStaff(page);
  await page.getByRole("link", { name: "Visits", exact: true }).click();
  await capture("visits");
  await page.goto(`${ADMIN_URL}/visits?center_search=Dallas`);
  await capture("visits-center-search");
  await page.goto(`${ADMIN_URL}/accounts?q=4821-0937`);
  await page.getByRole("link", { name: "Complete" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await capture("complete-visit-early");
});

test("empty and error states", async ({ capture, page }) => {
  await signInStaff(page, "agent");
  await page.goto(`${ADMIN_URL}/queues/overdue`);
  await capture("queue-empty");
  await page.goto(`${ADMIN_URL}/accounts?q=nobody`);
  await capture("accounts-no-match");
  await page.goto(`${ADMIN_URL}/staff`);
  await capture("admins-only");
});

test.describe("narrow window", () => {
  test.use({ viewport: { width: 600, height: 900 } });

  test("lists", async ({ capture, page }) => {
    await signInStaff(page);
    await capture("today-narrow");
    await page.getByRole("link", { name: "Accounts", exact: true }).click();
    await capture("accounts-narrow");
  });
});
