import { expect, type Page } from "@playwright/test";

import { API_URL } from "./server-urls";

export const ADMIN_URL = `${API_URL}/admin`;

/** Creates a staff member with `role` and signs in to the back office through its form. */
export async function signInStaff(page: Page, role: "admin" | "agent" = "admin"): Promise<void> {
  const response = await page.request.post(`${API_URL}/dev/scenarios/staff`, { data: { role } });
  const staff = (await response.json()) as { email: string; password: string; code: string };
  await page.goto(`${ADMIN_URL}/`);
  await page.getByLabel("Email").fill(staff.email);
  await page.getByLabel("Password").fill(staff.password);
  await page.getByLabel("Authenticator code").fill(staff.code);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("heading", { name: "Today", exact: true })).toBeVisible();
}
