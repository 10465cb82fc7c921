import { expect, test } from "../support/fixtures";
import { API_URL } from "../support/server-urls";

const BALANCE = /Balance due, \$120\.00/;

test("a launch draws Home from one request", async ({ app, page, server }) => {
  await app.openSignedIn(await server.createScenario("billing", { hasSecondAccount: true }));
  await expect(page.getByRole("button", { name: BALANCE })).toBeVisible();
  await app.waitForSavedCache();
  const requests: string[] = [];
  page.on("request", (request) => {
    if (request.url().startsWith(API_URL) && request.method() === "GET")
      requests.push(request.url());
  });

  await Promise.all([page.waitForResponse(`${API_URL}/home`), page.goto("/")]);
  await expect(page.getByRole("button", { name: BALANCE })).toBeVisible();

  expect(requests).toEqual([`${API_URL}/home`]);
});

test("the switcher shows another account", async ({ app, page, server }) => {
  await app.openSignedIn(await server.createScenario("billing", { hasSecondAccount: true }));

  await page.getByRole("button", { name: /Switch account/ }).click();
  await page.getByRole("radio", { name: /Mobile breath test/ }).click();

  await expect(page.getByRole("button", { name: /Mobile breath test, account/ })).toBeVisible();
});

test("offline, Home keeps its data and disables Pay", async ({ app, network, page, server }) => {
  await app.openSignedIn(await server.createScenario("billing"));
  await expect(page.getByRole("button", { name: BALANCE })).toBeVisible();

  await network.goOffline();

  await expect(page.getByText(/last updated/)).toBeVisible();
  await expect(page.getByRole("button", { name: BALANCE })).toBeVisible();
  await expect(page.getByRole("button", { name: "Pay", exact: true })).toBeDisabled();
});

test("with the server unreachable, a launch shows the cache", async ({
  app,
  network,
  page,
  server,
}) => {
  await app.openSignedIn(await server.createScenario("billing"));
  await expect(page.getByRole("button", { name: BALANCE })).toBeVisible();
  await app.waitForSavedCache();
  await network.failRequests("GET /home");

  await page.goto("/");

  await expect(page.getByText(/Can't reach Milepost · last updated/)).toBeVisible();
  await expect(page.getByRole("button", { name: BALANCE })).toBeVisible();
});

test("a launch draws Home before the server answers", async ({ app, network, page, server }) => {
  await app.openSignedIn(await server.createScenario("billing"));
  await expect(page.getByRole("button", { name: BALANCE })).toBeVisible();
  await app.waitForSavedCache();
  await network.holdRequests("GET /home");

  await page.goto("/");

  await expect(page.getByRole("button", { name: BALANCE })).toBeVisible();
});

test("five days from lockout, a client books in 3 taps", async ({ app, page, server }) => {
  await app.openSignedIn(await server.createScenario("visits", { daysUntilLockout: 5 }));
  const warning = page.getByRole("button", { name: /Lockout in 5 days/i });

  await warning.click();
  await page.getByRole("button", { name: /^Book .* at / }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByRole("button", { name: /^Calibration/ })).toBeVisible();
  await expect(warning).toBeHidden();
});

test("a calibration that staff complete advances the dates", async ({ app, page, server }) => {
  const client = await server.createScenario<{ appointmentId: string }>("visits", {
    daysUntilLockout: 5,
    hoursUntilVisit: 3,
  });

  await server.createScenario("complete-visit", { appointmentId: client.appointmentId });

  await app.openSignedIn(client);
  await expect(page.getByText("Service due in 30 days")).toBeVisible();
  await expect(page.getByText(/Lockout in/)).toBeHidden();
});
