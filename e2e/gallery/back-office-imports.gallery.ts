import { ADMIN_URL, signInStaff } from "../support/back-office";
import { expect, test } from "../support/gallery";
import { uploadAccounts } from "../support/imports";

test.use({ viewport: { width: 1360, height: 900 }, isMobile: false, deviceScaleFactor: 1 });

test("imports", async ({ capture, page }) => {
  await signInStaff(page);
  await page.goto(`${ADMIN_URL}/imports/new`);
  await capture("upload");

  await uploadAccounts(page, [
    "900101;Jordan Sample;Interlock;Active;482;120,50;89;15/2/2027",
    "1.23457E+11;Casey Sample;Ankle;Active;7731;0;89;2/15/2027",
  ]);
  await expect(page.getByText("Fix these problems")).toBeVisible();
  await capture("problems");

  const rows = Array.from(
    { length: 30_000 },
    (_, index) => `G-${index};Jordan Sample;Interlock;Active;482;$120.50;89;2/15/2027`,
  );
  await page.route("**/progress", (route) => route.fulfill({ json: { percent: 40 } }));
  await uploadAccounts(page, rows);
  await expect(page.getByRole("progressbar")).toHaveAttribute("value", "40");
  await capture("checking");
  await page.unroute("**/progress");
  await expect(page.getByText("Ready to import")).toBeVisible({ timeout: 60_000 });
  await capture("totals");

  await page.goto(`${ADMIN_URL}/imports`);
  await capture("list");
});
