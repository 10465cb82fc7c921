import { Wizard } from "../support/enrollment";
import { expect, test } from "../support/gallery";
import { fillForms } from "../support/paperwork";

test("enrollment", async ({ app, capture, locale, network, page, server, t }) => {
  test.slow();
  const wizard = new Wizard(page, t);
  await app.openSignedIn(await server.createScenario("no-accounts"), "/");
  await wizard.chooseProgram("interlock");
  await capture("1-program");

  await wizard.continueTo(2);
  await wizard.getButton("common:actions.continue").click();
  await capture("2-details-invalid");
  await wizard.typeDetails();
  await capture("2-details", { fullHeight: true });

  await wizard.continueTo(3);
  await wizard.chooseCenter();
  await capture("3-location");

  await wizard.continueWithCenter();
  await wizard.chooseTime();
  await capture("4-slot");

  await wizard.continueTo(5);
  await capture("5-reminders");

  await wizard.getButton("enrollment:exit.label").click();
  await capture("leave");
  await wizard.getButton("common:actions.close").click({ position: { x: 9, y: 9 } });

  await wizard.continueTo(6);
  await capture("6-forms");
  await fillForms(page, t);

  await wizard.continueTo(7);
  await capture("7-documents");

  await wizard.skipTo(8);
  await capture("8-training");

  await wizard.continueTo(9);
  await capture("9-review-incomplete");

  await page.getByRole("button", { name: t("enrollment:review.steps.documents") }).click();
  await wizard.uploadDocuments(
    locale?.startsWith("es")
      ? ["Licencia de conducir", "Orden judicial", "Registro del vehículo"]
      : ["Driver’s license", "Court order", "Vehicle registration"],
  );
  await wizard.getButton("enrollment:backToReview").click();
  await expect(wizard.getButton("enrollment:review.submit")).toBeEnabled();
  await capture("9-review", { fullHeight: true });

  await network.goOffline();
  await expect(page.getByText(t("enrollment:review.offline"))).toBeVisible();
  await capture("9-review-offline");
  await network.goOnline();

  await wizard.getButton("enrollment:review.submit").click();
  await expect(page.getByText(t("enrollment:confirmation.title"))).toBeVisible();
  await capture("confirmation", { fullHeight: true });
});

test("loading and error", async ({ app, capture, network, server, t, page }) => {
  const wizard = new Wizard(page, t);
  await network.failRequests("GET /enrollment");
  const releaseRequests = await network.holdRequests("GET /enrollment");
  await app.openSignedIn(await server.createScenario("no-accounts"), "/enroll");
  await expect(page.getByRole("heading", { name: t("enrollment:title") })).toBeVisible();
  await capture("enrollment-loading");

  await releaseRequests();
  await expect(wizard.getButton("common:actions.retry")).toBeVisible();
  await capture("enrollment-error");
});

test("link account", async ({ app, capture, page, server, t }) => {
  const wizard = new Wizard(page, t);
  await app.openSignedIn(await server.createScenario("no-accounts"), "/link-account");
  await wizard
    .getField("enrollment:link.accountNumber")
    .fill(`1000-${String(Date.now()).slice(-4)}`);
  await wizard.getField("enrollment:link.licenceLast4").fill("0000");
  await capture("link-account");

  await wizard.getButton("enrollment:link.submit").click();
  await expect(page.getByRole("alert").filter({ hasText: /\w/ })).toBeVisible();
  await capture("link-account-refused");
});
