import { expect, test } from "../support/gallery";

test("account tab and settings", async ({ app, capture, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("client"), "/account");
  await expect(page.getByText("Jordan Sample")).toBeVisible();
  await expect(page.getByText(t("account:menu.record"))).toBeVisible();
  await capture("account", { fullHeight: true });

  await page.getByRole("button", { name: t("account:settings.title") }).click();
  await expect(page.getByText(t("account:settings.languageHint"))).toBeVisible();
  await capture("settings", { fullHeight: true });
});

test("profile", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario<{ userId: string }>("client");
  const requestChange = (data: object) =>
    server.callApi(client, "/profile/change-requests", { method: "POST", data });
  await requestChange({ dob: "1990-10-01" });
  await server.createScenario("review-change-request", {
    userId: client.userId,
    declineReason: "Your license shows January 1.",
  });
  await requestChange({ legalName: "Jordan Example" });
  await server.createScenario("stale-sign-in", { userId: client.userId });
  const openRow = (key: string) =>
    page.getByRole("button", { name: new RegExp(`^${t(`account:profile.${key}`)}`) }).click();
  const goBack = () => page.getByRole("button", { name: t("common:actions.back") }).click();

  const restoreProfile = await network.failRequests("GET /profile");
  await app.openSignedIn(client, "/profile");
  const retryButton = page.getByRole("button", { name: t("common:actions.retry") });
  await expect(retryButton).toBeVisible();
  await capture("profile-error");
  await restoreProfile();
  await retryButton.click();
  await expect(page.getByText(t("account:request.statuses.pending"))).toBeVisible();
  await capture("profile", { fullHeight: true });

  for (const [row, title, name] of [
    ["legal_name", "request.legal_name.title", "name-request"],
    ["dob", "request.dob.title", "dob-request"],
    ["address", "address.title", "address"],
    ["phone", "contact.phone.title", "change-phone"],
  ] as const) {
    await openRow(row);
    await expect(page.getByRole("heading", { name: t(`account:${title}`) })).toBeVisible();
    await capture(name);
    await goBack();
  }

  await openRow("password");
  await page
    .getByLabel(t("auth:fields.newPassword"), { exact: true })
    .fill("orange tractor window");
  await capture("change-password");
  await page.getByRole("button", { name: t("account:password.submit") }).click();
  const codeButton = page.getByRole("button", { name: t("account:reauthentication.useCode") });
  await expect(codeButton).toBeVisible();
  await capture("reauthentication-password");
  await codeButton.click();
  await capture("reauthentication-code");
});
