import type { Page } from "@playwright/test";

import { signInStaff } from "../support/back-office";
import { expect, test } from "../support/gallery";

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, deviceScaleFactor: 1 });
test.beforeEach(({ page }) => signInStaff(page));

function followLink(page: Page, name: string) {
  return page.getByRole("link", { name, exact: true }).first().click();
}

test("centers", async ({ capture, page }) => {
  await followLink(page, "Centers");
  await capture("centers");
  await followLink(page, "Uptown");
  await capture("center");
  await followLink(page, "Edit details");
  await page.getByLabel("Map coordinates").fill("32.7969, 96.8013");
  await page.getByRole("button", { name: "Save" }).click();
  await capture("center-error");
  await followLink(page, "Cancel");
  await followLink(page, "Edit hours");
  await page.getByRole("button", { name: "Add a period" }).click();
  await page.getByRole("button", { name: "Publish hours" }).click();
  await capture("hours-error");
  await followLink(page, "Cancel");
  await followLink(page, "Close a day");
  const nextWeek = new Date(Date.now() + 7 * 24 * 60 * 60 * 1000);
  await page.getByLabel("Date", { exact: true }).fill(nextWeek.toISOString().slice(0, 10));
  await page.getByRole("button", { name: "Review" }).click();
  await capture("close-day");
});

test("programs", async ({ capture, page }) => {
  for (const name of [
    "Setup checklist",
    "Service intervals",
    "Document types",
    "Training videos",
  ]) {
    await followLink(page, name);
    await capture(name.toLowerCase().replace(" ", "-"));
  }
  await followLink(page, "New video");
  await capture("video-form");
  await followLink(page, "Fees");
  await followLink(page, "Edit");
  await expect(page.getByRole("dialog")).toBeVisible();
  await capture("fees");
});

test("forms", async ({ capture, page }) => {
  await followLink(page, "Forms");
  await capture("forms");
  await page.getByRole("row", { name: "Vehicle details" }).getByText("Edit").click();
  await capture("form-editor");
  const questions = page.getByRole("group", { name: "Question" });
  await questions.nth(2).getByRole("button", { name: "Move up" }).click();
  await expect(questions.nth(1).getByLabel("Label", { exact: true })).toHaveValue("Who owns it?");
  await questions.nth(2).scrollIntoViewIfNeeded();
  await capture("form-editor-choices");
});

test("alerts", async ({ capture, page }) => {
  await followLink(page, "Alerts");
  await capture("alerts");
  await followLink(page, "New alert");
  await page.getByLabel("Title", { exact: true }).fill("Dallas centers open late");
  await page.getByLabel("Message", { exact: true }).fill("Roads are icy. We open at noon today.");
  await page.getByLabel("States").fill("tx");
  await capture("alert-form");
  await page.getByRole("button", { name: "Review" }).click();
  await capture("alert-review");
});
