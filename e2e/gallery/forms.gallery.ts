import { expect, test } from "../support/gallery";
import { signAgreement } from "../support/paperwork";

test("forms", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario("client");
  await app.openSignedIn(client, `/forms?accountId=${client.accountId}`);
  const agreementRow = page.getByRole("button", { name: /Program agreement|Acuerdo/ });
  const backButton = page.getByRole("button", { name: t("common:actions.back") });

  await agreementRow.click();
  await capture("form-agreement", { fullHeight: true });
  await backButton.click();

  await page.getByRole("button", { name: /Vehicle|vehículo/ }).click();
  await page.getByRole("textbox", { name: /Year|Año/ }).fill("2018");
  await page.getByRole("radio", { name: /I do|Mío/ }).click();
  await page.getByRole("button", { name: t("forms:submit") }).click();
  await expect(page.getByText(t("forms:validation.summary"))).toBeVisible();
  await capture("form-errors", { fullHeight: true });
  await network.goOffline();
  await capture("form-offline");
  await network.goOnline();
  await backButton.click();

  await signAgreement(page, t);
  await expect(agreementRow).toContainText(t("forms:status.submitted"));
  await capture("forms");
  await agreementRow.click();
  await capture("form-signed");
});

test("loading and error", async ({ app, capture, network, page, server, t }) => {
  await network.failRequests("GET /forms");
  const releaseRequests = await network.holdRequests("GET /forms");
  await app.openSignedIn(await server.createScenario("client"), "/forms");
  await expect(page.getByText(t("forms:intro"))).toBeVisible();
  await capture("forms-loading");

  await releaseRequests();
  await expect(page.getByRole("button", { name: t("common:actions.retry") })).toBeVisible();
  await capture("forms-error");
});
