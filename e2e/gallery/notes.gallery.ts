import { expect, test } from "../support/gallery";
import { sendNote } from "../support/messaging";

const REFUSAL = { status: 422, code: "invalid_input", message: "Check what you entered." };

test("notes", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario("client");
  const { accountId } = client;
  const releaseNotes = await network.holdRequests("GET /notes");
  await app.openSignedIn(client, "/notes");
  await expect(page.getByLabel(t("notes:composer.label"))).toBeVisible();
  await capture("notes-loading");
  await releaseNotes();
  await expect(page.getByText(t("notes:empty.title"))).toBeVisible();
  await capture("notes-empty");

  const body = "My car is in the shop Monday. They will disconnect the battery.";
  await server.callApi(client, "/notes", { method: "POST", data: { accountId, body } });
  const reply = "Thanks. Please upload the repair invoice afterward.";
  await server.createScenario("staff-reply", { accountId, body: reply });
  await page.reload();
  await expect(page.getByText(reply)).toBeVisible();
  await network.goOffline();
  await sendNote(page, t, "Repair is done. I will upload the invoice tonight.");
  await expect(page.getByText(t("notes:queued"))).toBeVisible();
  await capture("notes-queued");

  await network.failRequests("POST /notes", REFUSAL);
  await network.goOnline();
  await expect(page.getByText(t("notes:notSent"))).toBeVisible();
  await capture("notes-refused");

  await page.getByLabel(t("notes:composer.label")).fill(`${body} `.repeat(16));
  await capture("notes-too-long");
});
