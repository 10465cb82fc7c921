import { expect, test } from "../support/gallery";
import { signAgreement } from "../support/paperwork";

test("forms", async ({ app, capture, page, server, t }) => {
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
  await backButton.click();

  await signAgreement(page, t);
  await expect(agreementRow).toContainText(t("forms:status.submitted"));
  await capture("forms");
  await agreementRow.click();
  await capture("form-signed");
});
