import type { Page } from "@playwright/test";

import { ADMIN_URL } from "./back-office";

const ACCOUNT_HEADER = "Account #;Name;Program;Status;License;Balance;Rate;Next due date";

/** Uploads `rows` of accounts, as a spreadsheet saves them, on a page where an admin is signed in. */
export async function uploadAccounts(page: Page, rows: string[]): Promise<void> {
  await page.goto(`${ADMIN_URL}/imports`);
  await page.getByRole("link", { name: "Import accounts" }).click();
  await page.getByLabel("File", { exact: true }).setInputFiles({
    name: "clients.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(["\uFEFFClient list", "", ACCOUNT_HEADER, ...rows].join("\r\n")),
  });
  await page.getByRole("button", { name: "Check file" }).click();
}
