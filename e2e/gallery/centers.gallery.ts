import { openFinder } from "../support/centers";
import { expect, test } from "../support/gallery";
import { API_URL } from "../support/server-urls";

const ZIP_CODE_PLACES = [
  ["07837", "Glasser, NJ"],
  ["60601", "Chicago, IL"],
  ["90401", "Santa Monica, CA"],
  ["79101", "Amarillo, TX"],
  ["75201", "Dallas, TX"],
] as const;

test("finder", async ({ app, capture, network, page, t }) => {
  const releaseCenters = await network.holdRequests("GET /centers");
  await openFinder(app, page, t);
  await expect(page.getByText(t("centers:origin.permissionDenied"))).toBeVisible();
  await capture("finder-loading");

  await releaseCenters();
  await expect(page.getByText("New York City").first()).toBeAttached();
  await capture("finder-location-denied");

  const zipCodeField = page.getByLabel(t("centers:origin.label"));
  for (const [zipCode, place] of ZIP_CODE_PLACES) {
    await zipCodeField.fill(zipCode);
    await expect(page.getByText(t("centers:origin.nearPlace", { place }))).toBeVisible();
    await zipCodeField.blur();
    await capture(`finder-near-${zipCode}`);
  }

  await page
    .getByRole("button", { name: t("centers:map.pin", { number: 1, name: "Uptown" }) })
    .click();
  await capture("finder-selected");

  await network.goOffline();
  await zipCodeField.fill("00000");
  await expect(page.getByText(t("centers:origin.unknownZipCode"))).toBeVisible();
  await capture("finder-offline-unknown-zip-code");
});

test("booking from the finder", async ({ app, capture, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("client", { programType: "mobile" }), "/home");
  await page.getByRole("button", { name: t("home:actions.centers") }).click();
  await page.getByLabel(t("centers:origin.label")).fill("75201");
  await page.getByText("1 · Uptown").click();
  const bookButton = page.getByRole("button", { name: t("centers:bookAt", { center: "Uptown" }) });
  await expect(bookButton).toBeVisible();
  await capture("finder-book");

  await bookButton.click();
  await expect(page.getByRole("button", { name: t("visits:booking.pickTime") })).toBeVisible();
  await page.getByRole("button", { name: t("common:actions.back") }).click();
  await expect(page).toHaveURL(/home/);
});

test("finder error", async ({ app, capture, network, page, t }) => {
  await network.failRequests("GET /centers");
  await openFinder(app, page, t);
  await expect(page.getByRole("button", { name: t("common:actions.retry") })).toBeVisible();
  await capture("finder-error");
});

test("finder without centers", async ({ app, capture, page, t }) => {
  await page.route(`${API_URL}/centers?*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openFinder(app, page, t);
  await expect(page.getByText(t("centers:empty.title"))).toBeVisible();
  await capture("finder-empty");
});
