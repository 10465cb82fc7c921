import { expect, test } from "../support/gallery";
import { setPushPermission } from "../support/messaging";

test("inbox", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario<{ accountId: string; userId: string }>("client");
  const { accountId, userId } = client;
  const restoreInbox = await network.failRequests("GET /notifications");
  await app.openSignedIn(client, "/inbox");
  await expect(page.getByText(t("ui:errorTitle"))).toBeVisible();
  await capture("inbox-error");

  await restoreInbox();
  await setPushPermission(page, "undetermined");
  await expect(page.getByText(t("inbox:empty.title"))).toBeVisible();
  await capture("inbox-empty");

  await page.getByRole("button", { name: t("inbox:push.undetermined.action") }).click();
  await server.createScenario("inbox-history", { userId });
  await server.createScenario("alert", { accountId, kind: "service_alert" });
  await server.createScenario("alert", { accountId });
  await setPushPermission(page, "denied");
  const alertRow = page.getByRole("button", { name: t("inbox:kinds.emergency_alert") });
  await expect(alertRow).toBeVisible();
  await capture("inbox");

  await page.getByRole("button", { name: "Visit complete" }).click();
  await expect(page.getByRole("button", { name: t("inbox:openLink.appointments") })).toBeVisible();
  await capture("notification");
  await page.getByRole("button", { name: t("common:actions.back") }).click();

  await network.goOffline();
  await expect(alertRow).toBeVisible();
  await capture("inbox-offline");
  await alertRow.click();
  await expect(page).toHaveURL(/inbox\/./);
  await capture("alert");
});

test("inbox loading", async ({ app, capture, network, page, server }) => {
  const releaseInbox = await network.holdRequests("GET /notifications");
  await app.openSignedIn(await server.createScenario("client"), "/inbox");
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await capture("inbox-loading");
  await releaseInbox();
});

test("preferences", async ({ app, capture, network, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("client"), "/preferences");
  await expect(page.getByText(t("inbox:preferences.intro"))).toBeVisible();
  await capture("preferences", { fullHeight: true });

  const name = t("inbox:preferences.channels.sms");
  await page.getByRole("switch", { name }).first().click();
  await expect(page.getByText(t("inbox:preferences.consent.sms.title"))).toBeVisible();
  await capture("preferences-consent");

  await setPushPermission(page, "denied");
  await expect(page.getByText(t("inbox:push.denied.title"))).toBeVisible();
  await network.goOffline();
  await expect(page.getByText(t("inbox:preferences.offline"))).toBeVisible();
  await capture("preferences-offline");
});
