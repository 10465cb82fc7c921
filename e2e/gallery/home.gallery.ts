import { expect, test } from "../support/gallery";

test("home", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario("billing", {
    paidMonthCount: 6,
    hasAutopay: true,
    hasSecondAccount: true,
  });
  await server.createScenario("home", { accountId: client.accountId, hasRejectedDocument: true });
  const releaseHome = await network.holdRequests("GET /home");
  await app.openSignedIn(client);
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await capture("loading");

  await releaseHome();
  await expect(page.getByText(t("home:balance.due"))).toBeVisible();
  await capture("content");
  await capture("content-full", { fullHeight: true });

  await page.getByRole("button", { name: t("common:programTypes.interlock") }).click();
  await expect(page.getByText(t("home:switcher.link"))).toBeVisible();
  await capture("switcher");
});

test("home with an alert, then offline", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario("billing", {
    hasUnlockCode: true,
    hasRefundAndFailure: true,
  });
  await server.createScenario("alert", { accountId: client.accountId });
  await app.openSignedIn(client);
  await expect(page.getByText(t("home:balance.due"))).toBeVisible();
  await capture("alert");

  await network.goOffline();
  await expect(page.getByText(t("home:actions.offline"))).toBeVisible();
  await capture("offline");
});

test("home near lockout", async ({ app, capture, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("visits", { daysUntilLockout: 5 }));
  await expect(page.getByText(t("home:upNext.serviceNow"))).toBeVisible();
  await capture("lockout");
});

for (const status of ["suspended", "closed"] as const) {
  test(`home of a ${status} account`, async ({ app, capture, page, server, t }) => {
    const client = await server.createScenario("billing");
    await server.createScenario("home", { accountId: client.accountId, status });
    await app.openSignedIn(client);
    await expect(page.getByText(t(`home:${status}.title`))).toBeVisible();
    await capture(status);
  });
}

test("home before the first visit", async ({ app, capture, page, server, t }) => {
  const client = await server.createScenario<{ accountId: string }>("client");
  await server.createScenario("home", { accountId: client.accountId, status: "pending_install" });
  await app.openSignedIn(client);
  await expect(page.getByText(t("home:pending.title"))).toBeVisible();
  await capture("pending");
});

test("check-in home, then unreachable", async ({ app, capture, network, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("billing", { programType: "checkin" }));
  await expect(page.getByText(t("home:balance.due"))).toBeVisible();
  await capture("check-in");

  await app.waitForSavedCache();
  await network.failRequests("GET /home");
  await page.reload();
  await expect(page.getByRole("button", { name: t("common:actions.retry") })).toBeVisible();
  await capture("stale");
});

test("home without data", async ({ app, capture, network, page, server, t }) => {
  const restoreHome = await network.failRequests("GET /home");
  await app.openSignedIn(await server.createScenario("no-accounts"));
  const retryButton = page.getByRole("button", { name: t("common:actions.retry") });
  await expect(retryButton).toBeVisible();
  await capture("error");

  await restoreHome();
  await retryButton.click();
  await expect(page.getByText(t("common:noAccount.title"))).toBeVisible();
  await capture("no-account");
});
