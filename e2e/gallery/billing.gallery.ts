import { expect, test } from "../support/gallery";
import { GATEWAY_URL } from "../support/server-urls";

const SETTLEMENT = { timeout: 30_000 };

test("history and balance", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario("billing", {
    paidMonthCount: 3,
    hasAutopay: true,
    hasRefundAndFailure: true,
    hasSecondAccount: true,
    hasUnlockCode: true,
  });
  const releasePayments = await network.holdRequests("GET /payments");
  await app.openSignedIn(client, "/payments");
  await expect(page.getByText(t("billing:card.default"))).toBeVisible();
  await capture("payments-loading");
  await releasePayments();
  await expect(page.getByText(t("billing:kinds.unlock_code")).first()).toBeVisible();
  await capture("payments");
  await network.goOffline();
  await capture("payments-offline");
  await network.goOnline();

  await page.getByRole("button", { name: t("billing:history.allAccounts") }).click();
  await capture("payments-filter");
  await page
    .getByRole("radiogroup", { name: t("billing:history.filter") })
    .getByRole("radio", { name: t("common:programTypes.interlock") })
    .click();
  await page.getByRole("button", { name: t("billing:statuses.refunded") }).click();
  await expect(page.getByText(t("billing:receipt.refunded"))).toBeVisible();
  await capture("receipt-refunded");
  await page.getByRole("button", { name: t("common:actions.done") }).click();
  await page.getByRole("button", { name: t("billing:statuses.failed") }).click();
  await expect(page.getByText(t("billing:receipt.reference"))).toBeVisible();
  await capture("receipt-failed");

  await page.goto(`/balance?accountId=${client.accountId}`);
  await expect(page.getByRole("button", { name: t("billing:balance.pay") })).toBeVisible();
  await capture("balance");
});

test("pay", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario("billing", {
    cards: ["soft_decline", "mastercard", "expired"],
  });
  const payButton = page.getByRole("button", {
    name: t("billing:pay.submit", { amount: "$120.00" }),
  });
  const confirmButton = page.getByRole("button", { name: t("billing:pay.confirm") });
  await app.openSignedIn(client, "/pay");
  await expect(payButton).toBeEnabled();
  await capture("pay");
  await network.goOffline();
  await expect(payButton).toBeDisabled();
  await capture("pay-offline");
  await network.goOnline();

  await page.getByRole("textbox").fill("2,000");
  await page.getByRole("button", { name: t("billing:pay.title"), exact: true }).click();
  await capture("pay-invalid");
  await page.getByRole("radio", { name: t("billing:pay.choices.full") }).click();
  await payButton.click();
  await capture("pay-confirm");

  const restorePayments = await network.failRequests("POST /payments");
  await confirmButton.click();
  await expect(page.getByText(t("billing:unconfirmed.title"))).toBeVisible();
  await capture("pay-unconfirmed");
  await restorePayments();
  const releasePoll = await network.holdRequests("GET /payments/*");
  await page.getByRole("button", { name: t("common:actions.retry") }).click();
  await expect(page.getByText(t("billing:pending.title"))).toBeVisible();
  await capture("pay-pending");
  await network.goOffline();
  await expect(page.getByText(t("billing:pending.slowTitle"))).toBeVisible();
  await capture("pay-still-processing");
  await network.goOnline();
  await releasePoll();
  await expect(page.getByText(t("billing:failure.declinedTitle"))).toBeVisible(SETTLEMENT);
  await capture("pay-declined");

  await page.getByRole("button", { name: t("billing:failure.changeCard") }).click();
  await capture("pay-cards");
  await page.getByRole("radio", { name: "Mastercard" }).click();
  await payButton.click();
  await confirmButton.click();
  await expect(page.getByText(t("billing:receipt.received"))).toBeVisible(SETTLEMENT);
  await capture("receipt");
  await page.reload();
  await expect(page.getByRole("heading", { name: t("billing:pay.nothingDueTitle") })).toBeVisible();
  await capture("pay-nothing-due");
});

test("unlock code", async ({ app, capture, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("billing"), "/unlock-code");
  const buyButton = page.getByRole("button", { name: t("billing:unlock.buy", { amount: "$" }) });
  await expect(buyButton).toBeEnabled();
  await capture("unlock-offer");
  await buyButton.click();
  await page.getByRole("button", { name: t("billing:pay.confirm") }).click();
  await expect(page.getByText(t("billing:unlock.copy"))).toBeVisible(SETTLEMENT);
  await capture("unlock-code");
});

test("free unlock code", async ({ app, capture, network, page, server, t }) => {
  // The fee belongs to the program, so a scenario that changed it would affect parallel tests.
  await network.overrideResponse("GET /unlock-codes/offer", { feeCents: 0 });
  await app.openSignedIn(await server.createScenario("billing"), "/unlock-code");
  await expect(page.getByText(t("billing:unlock.freeExplanation"))).toBeVisible();
  await capture("unlock-free");
});

test("autopay after failed runs", async ({ app, capture, network, page, server, t }) => {
  await network.overrideResponse("GET /autopay", { failureCount: 2 });
  await app.openSignedIn(await server.createScenario("billing", { hasAutopay: true }), "/autopay");
  await expect(page.getByText(t("billing:autopay.failuresHint"))).toBeVisible();
  await capture("autopay-failed");
});

test("unlock code that cannot be issued", async ({ app, capture, page, request, server, t }) => {
  const deviceSerial = `SN-${crypto.randomUUID()}`;
  await request.put(`${GATEWAY_URL}/control/unknown-devices/${deviceSerial}`);
  await app.openSignedIn(await server.createScenario("billing", { deviceSerial }), "/unlock-code");
  await page.getByRole("button", { name: t("billing:unlock.buy", { amount: "$" }) }).click();
  await page.getByRole("button", { name: t("billing:pay.confirm") }).click();
  await expect(page.getByText(t("billing:unlock.failedTitle"))).toBeVisible(SETTLEMENT);
  await capture("unlock-failed");
});

test("pay with autopay on", async ({ app, capture, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("billing", { hasAutopay: true }));
  await page.getByRole("button", { name: t("home:actions.pay"), exact: true }).click();
  await expect(page.getByText(t("billing:pay.covers"))).toBeVisible();
  await capture("pay-with-autopay");
});

test("cards and autopay", async ({ app, capture, page, server, t }) => {
  const client = await server.createScenario("billing", {
    cards: ["succeed", "mastercard", "expired"],
  });
  await app.openSignedIn(client, "/autopay");
  await expect(page.getByRole("switch")).toBeVisible();
  await capture("autopay-off");
  await page.getByRole("switch").click();
  await capture("autopay-form", { fullHeight: true });
  await page.getByRole("button", { name: t("billing:autopay.day", { day: 1 }) }).click();
  await capture("autopay-day");
  await page.getByRole("radio", { name: "15", exact: true }).click();
  await page.getByRole("checkbox").click();
  await page.getByRole("button", { name: t("billing:autopay.turnOn") }).click();
  await expect(page.getByText(t("billing:autopay.nextRun"))).toBeVisible();
  await capture("autopay-on");

  await page.goto("/payment-methods");
  await expect(page.getByText(t("billing:methods.hint"))).toBeVisible();
  await capture("methods");
  await page.getByRole("button", { name: "Visa" }).first().click();
  await capture("methods-actions");
  await page.getByRole("button", { name: t("billing:methods.delete") }).click();
  await capture("methods-blocked");
});

test("empty and unavailable", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario("billing", { cards: [], isUnlockBarred: true });
  await app.openSignedIn(client, "/payments");
  await expect(page.getByText(t("billing:history.emptyTitle"))).toBeVisible();
  await capture("payments-empty");
  await page.getByRole("button", { name: t("billing:methods.title") }).click();
  await capture("methods-empty");
  await page.goto("/unlock-code");
  await expect(page.getByText(t("billing:unlock.unavailable"))).toBeVisible();
  await capture("unlock-unavailable");
  await network.failRequests("GET /balance");
  await page.goto("/pay");
  await expect(page.getByText(t("ui:errorTitle"))).toBeVisible();
  await capture("pay-error");
});

test("no card and no charges", async ({ app, capture, page, server, t }) => {
  const client = await server.createScenario<{ accountId: string }>("client");
  await app.openSignedIn(client, "/balance");
  await expect(page.getByText(t("billing:balance.emptyTitle"))).toBeVisible();
  await capture("balance-empty");

  await server.createScenario("post-charge", {
    accountId: client.accountId,
    amountCents: 2500,
    description: "Missed visit",
  });
  await page.goto("/pay");
  await expect(page.getByText(t("billing:pay.addCardFirst"))).toBeVisible();
  await capture("pay-no-card");
});
