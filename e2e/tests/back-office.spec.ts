import { expect, type Locator, type Page } from "@playwright/test";

import { AuthScreens, buildUnusedPhone } from "../support/auth";
import { Wizard } from "../support/enrollment";
import { buildPdf, chooseFile, confirmUpload, signAgreement } from "../support/paperwork";
import { generateTotpCode, test } from "../support/production-server";

const REJECT_REASON = "The judge's signature is cut off.";

async function fillInputs(container: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await container.getByLabel(label, { exact: true }).fill(value);
  }
}

async function followLinks(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole("link", { name, exact: true }).first().click();
}

async function submitForm(page: Page, buttonName: string, confirmation: string) {
  await page.getByRole("button", { name: buttonName, exact: true }).click();
  await expect(page.getByRole("status").filter({ hasText: confirmation })).toBeVisible();
}

async function setUpStaffSignIn(page: Page, setupUrl: string) {
  await page.goto(setupUrl);
  await fillInputs(page, {
    "New password": "violet-orchard-compass-19",
    "Authenticator code": generateTotpCode(await page.locator("#totp-secret").innerText()),
  });
  await page.getByRole("button", { name: "Finish and sign in" }).click();
}

async function publishCenter(page: Page) {
  await followLinks(page, "Centers", "Add a center");
  await fillInputs(page, {
    Name: "Uptown",
    Phone: "214-555-0150",
    Address: "100 Sample St, Dallas, TX 75201",
    "Map coordinates": "32.7969, -96.8013",
  });
  await submitForm(page, "Add center", "Added Uptown.");
  await submitForm(page, "Publish hours", "Published the weekly hours");
}

async function publishFeesAndInterval(page: Page) {
  await followLinks(page, "Fees", "Set fees");
  await fillInputs(page, {
    "Monthly fee": "75",
    Installation: "$99.50",
    Calibration: "20",
    Removal: "50",
    "Unlock code": "25",
  });
  await submitForm(page, "Publish fees", "Published Interlock fees");
  await followLinks(page, "Service intervals", "Set interval");
  await fillInputs(page, { "Days between calibrations": "30", "Grace period in days": "5" });
  await submitForm(page, "Save", "every 30 days");
}

async function publishAgreement(page: Page) {
  await followLinks(page, "Forms", "New form");
  await page.getByLabel("Interlock").check();
  await fillInputs(page, { Title: "Program agreement" });
  await page.getByRole("button", { name: "Remove" }).click();
  for (const [label, answerType] of Object.entries({
    "I agree to the terms.": "Checkbox",
    "You may share my results.": "Checkbox",
    Signature: "Signature",
  })) {
    await page.getByRole("button", { name: "Add a question" }).click();
    const question = page.getByRole("group", { name: "Question" }).last();
    await fillInputs(question, { Label: label });
    await question.getByLabel("Answer type").selectOption(answerType);
  }
  await submitForm(page, "Publish form", "Published “Program agreement”");
}

async function publishDocumentType(page: Page) {
  await followLinks(page, "Document types", "New document type");
  await page.getByLabel("Interlock").check();
  await fillInputs(page, { Title: "Court order" });
  await submitForm(page, "Publish type", "Published “Court order”");
}

test("a new provider publishes, enrolls a client, installs the device and is paid", async ({
  app,
  page,
  production,
  server,
  staffPage,
  t,
}) => {
  test.setTimeout(300_000);
  const auth = new AuthScreens(page, server, t);
  const wizard = new Wizard(page, t);

  await test.step("staff set up their sign-in and publish", async () => {
    await setUpStaffSignIn(staffPage, production.staffSetupUrl);
    await expect(staffPage.getByText("Setup has 6 steps left.")).toBeVisible();
    await publishCenter(staffPage);
    await publishFeesAndInterval(staffPage);
    await publishAgreement(staffPage);
    await publishDocumentType(staffPage);
    await followLinks(staffPage, "Setup checklist");
    await expect(staffPage.getByText("Done", { exact: true })).toHaveCount(6);
  });

  await test.step("a client signs up and enrolls", async () => {
    await app.openSignedOut();
    await auth.press("auth:welcome.becomeClient");
    await auth.proveContact(buildUnusedPhone());
    await auth.press("auth:newUser.create");
    await wizard.completeThroughReminders("interlock");
    await signAgreement(page, t);
    await wizard.continueTo(7);
    await wizard.uploadDocuments(["Court order"]);
    await wizard.continueTo(8);
    await wizard.continueTo(9);
    await wizard.getButton("enrollment:review.submit").click();
    await wizard.getButton("enrollment:confirmation.done").click();
  });

  await test.step("staff reject the document and the client replaces it", async () => {
    await followLinks(staffPage, "Today", "Review", "Reject");
    await staffPage.getByRole("dialog").getByRole("textbox").fill(REJECT_REASON);
    await submitForm(staffPage, "Reject document", "Rejected");

    await page.goto("/documents");
    await expect(page.getByRole("alert")).toContainText(REJECT_REASON);
    await page.getByRole("button", { name: "Replace", exact: true }).click();
    await chooseFile(page, t, buildPdf());
    await confirmUpload(page, t);
    await expect(page.getByRole("button", { name: /Court order.*Uploaded/ }).first()).toBeVisible();
  });

  await test.step("staff accept the replacement and complete the installation", async () => {
    await followLinks(staffPage, "Today", "Review");
    const accountUrl = await staffPage.locator("dd a").first().getAttribute("href");
    await submitForm(staffPage, "Accept", "Accepted");
    await staffPage.goto(accountUrl!);
    await followLinks(staffPage, "Complete");
    await staffPage
      .getByRole("dialog")
      .getByLabel(/serial/i)
      .fill("SN-100200");
    await submitForm(staffPage, "Complete visit", "Completed");
  });

  await test.step("the client adds a card and pays the first charge", async () => {
    await page.goto("/home");
    await expect(page.getByRole("button", { name: /^Balance due, \$174\.50/ })).toBeVisible();
    await page.getByRole("button", { name: "Pay", exact: true }).click();
    const popupPromise = page.waitForEvent("popup");
    await page.getByRole("button", { name: "Add a card to pay" }).click();
    const cardPage = await popupPromise;
    await cardPage.getByRole("button", { name: /Mastercard/ }).click();
    await cardPage.getByRole("button", { name: "Save card" }).click();
    await page.getByRole("button", { name: "Pay $174.50" }).click();
    await page.getByRole("button", { name: "Confirm payment" }).click();

    await expect(page.getByRole("heading", { name: "Payment received" })).toBeVisible({
      timeout: 30_000,
    });
    await page.getByRole("button", { name: "Done" }).click();
    await expect(page.getByRole("button", { name: /^Nothing due, \$0\.00/ })).toBeVisible();
  });
});
