import { expect, test } from "../support/gallery";
import { API_URL } from "../support/server-urls";

test("visits tab", async ({ app, capture, network, page, server, t }) => {
  const releaseOverview = await network.holdRequests("GET /appointments/overview");
  const client = await server.createScenario("visits", { hoursUntilVisit: 90 });
  await app.openSignedIn(client, "/visits");
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await capture("visits-loading");

  await releaseOverview();
  await expect(page.getByText(t("visits:statuses.booked"), { exact: true })).toBeVisible();
  await capture("visits-booked", { fullHeight: true });

  await page.getByRole("button", { name: t("visits:reminders.title") }).click();
  await expect(page.getByRole("switch").first()).toBeVisible();
  await capture("visits-reminders");
  await page.getByRole("button", { name: t("common:actions.save"), exact: true }).click();

  await page.getByRole("button", { name: t("visits:visit.cancel") }).click();
  await capture("visits-cancel");
  await page.getByRole("button", { name: t("visits:cancel.keep") }).click();

  await page.getByRole("button", { name: t("visits:visit.reschedule") }).click();
  await page.getByRole("radio", { name: /^2:00/ }).click();
  await capture("reschedule");

  await page.getByRole("button", { name: /2:00/ }).click();
  await expect(page.getByRole("heading", { name: t("visits:booking.moved") })).toBeVisible();
  await capture("reschedule-success");

  await page.goto("/book-visit");
  await expect(page.getByText(t("visits:booking.alreadyBooked"))).toBeVisible();
  await capture("book-duplicate");
});

test("visit inside 24 hours", async ({ app, capture, network, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("visits", { hoursUntilVisit: 20 }), "/visits");
  await expect(page.getByText(t("visits:visit.soonTitle"))).toBeVisible();
  await capture("visits-inside-24-hours");

  await page.getByRole("button", { name: t("visits:visit.cancel") }).click();
  await capture("visits-cancel-refused");
  await page
    .getByRole("button", { name: t("common:actions.close") })
    .last()
    .click();

  await network.goOffline();
  await capture("visits-offline");
});

test("booking", async ({ app, capture, network, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("visits", { daysUntilLockout: 5 }), "/visits");
  const bookCalibration = page.getByRole("button", { name: t("visits:bookActions.calibration") });
  await expect(bookCalibration).toBeVisible();
  await capture("visits-lockout-warning");

  await bookCalibration.click();
  await page.getByRole("radio", { name: /^9:30/ }).click();
  await capture("book");

  await page
    .getByRole("radio", { name: t("visits:picker.dayAfterLockout") })
    .first()
    .click();
  await page.getByRole("radio", { name: /^9:30/ }).click();
  await network.goOffline();
  await capture("book-after-lockout-offline", { fullHeight: true });

  await network.goOnline();
  await page.getByRole("button", { name: /9:30/ }).click();
  await expect(page.getByRole("heading", { name: t("visits:booking.booked") })).toBeVisible();
  await capture("book-success");
});

test("choosing a center", async ({ app, capture, network, page, server, t }) => {
  const releaseSlots = await network.holdRequests("GET /centers/*/slots");
  await app.openSignedIn(await server.createScenario("visits"), "/book-visit");
  const changeCenter = page.getByRole("button", { name: t("visits:booking.change") });
  await expect(changeCenter).toBeVisible();
  await capture("book-loading");
  await releaseSlots();

  await changeCenter.click();
  await page.getByRole("textbox").fill("75201");
  await page.getByRole("radio", { name: /Uptown/ }).click();
  await capture("book-center");

  await page.route(`${API_URL}/centers/*/slots`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page
    .getByRole("button", { name: t("visits:booking.continueWith", { center: "Uptown" }) })
    .click();
  await expect(page.getByText(t("visits:picker.emptyTitle"))).toBeVisible();
  await capture("book-no-times");
});

test("suspended account", async ({ app, capture, page, server, t }) => {
  const options = { status: "suspended", daysUntilLockout: 1 };
  await app.openSignedIn(await server.createScenario("visits", options), "/visits");
  await expect(page.getByText(t("visits:list.suspended"))).toBeVisible();
  await capture("visits-suspended");

  await page.goto("/book-visit");
  await expect(page.getByText(t("visits:booking.unavailableTitle"))).toBeVisible();
  await capture("book-unavailable");
});

test("nothing to book, and errors", async ({ app, capture, network, page, server, t }) => {
  const restoreOverview = await network.failRequests("GET /appointments/overview");
  await app.openSignedIn(
    await server.createScenario("client", { programType: "checkin" }),
    "/visits",
  );
  const retry = page.getByRole("button", { name: t("common:actions.retry") });
  await expect(retry).toBeVisible();
  await capture("visits-error");

  await restoreOverview();
  await retry.click();
  await expect(page.getByText(t("visits:list.nothingToBook"))).toBeVisible();
  await capture("visits-empty");
});
