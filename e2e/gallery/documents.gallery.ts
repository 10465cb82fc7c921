import { expect, test } from "../support/gallery";
import { buildPdf, buildPhoto, chooseFile, confirmUpload } from "../support/paperwork";

test("list", async ({ app, capture, network, page, server, t }) => {
  const releaseList = await network.holdRequests("GET /documents");
  await app.openSignedIn(await server.createScenario("rejected-document"), "/documents");
  await expect(page.getByRole("button", { name: t("documents:add") })).toBeVisible();
  await capture("documents-loading");
  await releaseList();

  const rejectedRow = page.getByRole("button", { name: t("documents:status.rejected") });
  await expect(rejectedRow).toBeVisible();
  await capture("documents");
  await rejectedRow.click();
  await capture("document-rejected");
  await page
    .getByRole("button", { name: t("common:actions.close") })
    .click({ position: { x: 9, y: 9 } });
  await network.goOffline();
  await capture("documents-offline");
});

test("upload", async ({ app, capture, network, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("client"), "/documents");
  await expect(page.getByText(t("documents:empty.title"))).toBeVisible();
  await capture("documents-empty");

  await page.getByRole("button", { name: t("documents:add") }).click();
  await capture("upload-type");
  await page.getByRole("button", { name: /license|Licencia/ }).click();
  await chooseFile(page, t, buildPdf(12 * 1024 * 1024));
  await expect(page.getByText(t("documents:problems.tooLarge"))).toBeVisible();
  await capture("upload-too-large");

  await chooseFile(page, t, await buildPhoto(page));
  await expect(page.getByText(t("documents:preview.hint"))).toBeVisible();
  await capture("upload-preview");

  const restoreUploads = await network.failRequests("POST /documents");
  const releaseUpload = await network.holdRequests("POST /documents");
  await confirmUpload(page, t);
  await expect(page.getByText(t("documents:unsent"))).toBeVisible();
  await capture("upload-progress");

  await releaseUpload();
  await expect(page.getByText(t("documents:upload.interrupted"))).toBeVisible();
  await capture("upload-failed");

  await network.goOffline();
  await expect(page.getByText(t("documents:upload.waiting"))).toBeVisible();
  await capture("upload-waiting");

  await restoreUploads();
  await network.goOnline();
  const uploadedRow = page.getByRole("button", { name: t("documents:status.uploaded") });
  await expect(uploadedRow).toBeVisible();
  await capture("upload-done");
  await uploadedRow.click();
  await capture("document-in-review");
});

test("refused upload", async ({ app, capture, page, server, t }) => {
  const pdf = buildPdf();
  await app.openSignedIn(await server.createScenario("client"), "/documents");
  await page.getByRole("button", { name: t("documents:add") }).click();
  await page.getByRole("button", { name: t("documents:otherType") }).click();
  await chooseFile(page, t, { ...pdf, buffer: pdf.buffer.subarray(0, 100_000) });
  await expect(page.getByText(pdf.name)).toBeVisible();
  await capture("upload-preview-pdf");

  await confirmUpload(page, t);
  await expect(page.getByRole("button", { name: t("documents:upload.remove") })).toBeVisible();
  await capture("upload-refused");
});

test("error", async ({ app, capture, network, page, server, t }) => {
  await network.failRequests("GET /documents");
  await app.openSignedIn(await server.createScenario("client"), "/documents");
  await expect(page.getByRole("button", { name: t("common:actions.retry") })).toBeVisible();
  await capture("documents-error");
});
