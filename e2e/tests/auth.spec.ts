import { AuthScreens, buildUnusedEmail, buildUnusedPhone } from "../support/auth";
import { test as baseTest, expect } from "../support/fixtures";

const NEW_PASSWORD = "quiet harbor lantern";

const test = baseTest.extend<{ auth: AuthScreens }>({
  auth: ({ page, server, t }, use) => use(new AuthScreens(page, server, t)),
});

test("a password sign-in opens Home and survives a restart", async ({ app, page, server }) => {
  await app.openSignedOut();
  await app.signIn(await server.createScenario("client"));
  await expect(page).toHaveURL("/home");

  await page.goto("/");

  await expect(page).toHaveURL("/home");
});

test("a wrong password shows the server's message", async ({ app, page, server }) => {
  const { email } = await server.createScenario("client");
  await app.openSignedOut();

  await app.signIn({ email, password: "not the password" });

  await expect(page.getByText("That email and password do not match.")).toBeVisible();
});

test("a text code signs a client in", async ({ app, auth, page, server }) => {
  const { phone } = await server.createScenario<{ phone: string }>("client");
  await app.openSignedOut();
  await auth.press("auth:welcome.signIn");
  await auth.press("auth:signIn.useTextCode");

  await auth.proveContact(phone);

  await expect(page).toHaveURL("/home");
});

test("a text sign-in after 45 days asks the date of birth", async ({
  app,
  auth,
  page,
  server,
  t,
}) => {
  const { phone } = await server.createScenario<{ phone: string }>("client", { daysUnseen: 46 });
  await app.openSignedOut();
  await auth.press("auth:welcome.signIn");
  await auth.press("auth:signIn.useTextCode");

  await auth.proveContact(phone);
  await page.getByLabel(t("common:fields.dob")).fill("01011990");
  await auth.press("common:actions.continue");

  await expect(page).toHaveURL("/home");
});

test("a sign-up by phone leads to enrollment", async ({ app, auth, page }) => {
  await app.openSignedOut();

  await auth.press("auth:welcome.becomeClient");
  await auth.proveContact(buildUnusedPhone());
  await auth.press("auth:newUser.create");

  await expect(page).toHaveURL(/\/enroll/);
});

test("a sign-up by email refuses a common password and then accepts another", async ({
  app,
  auth,
  page,
}) => {
  await app.openSignedOut();
  await auth.press("auth:welcome.becomeClient");
  await auth.press("auth:signUp.useEmail");
  await auth.proveContact(buildUnusedEmail());
  await auth.press("auth:newUser.create");

  await auth.fill("newPassword", "passwordpassword");
  await auth.press("auth:createPassword.submit");
  await expect(page.getByText("That password is too common.")).toBeVisible();
  await auth.fill("newPassword", NEW_PASSWORD);
  await auth.press("auth:createPassword.submit");

  await expect(page).toHaveURL(/\/enroll/);
});

test("a reset password works at the next sign-in", async ({ app, auth, page, server }) => {
  const { email } = await server.createScenario("client");
  await app.openSignedOut();
  await auth.press("auth:welcome.signIn");
  await auth.press("auth:signIn.forgotPassword");
  await auth.proveContact(email);
  await auth.fill("newPassword", NEW_PASSWORD);
  await auth.press("auth:resetPassword.submit");
  await expect(page).toHaveURL("/home");

  await app.openSignedOut();
  await app.signIn({ email, password: NEW_PASSWORD });

  await expect(page).toHaveURL("/home");
});

test("a session that the server ended signs out", async ({ app, auth, page, server }) => {
  const client = await server.createScenario("client");
  await app.openSignedIn(client, "/");
  await expect(page).toHaveURL("/home");

  await server.callApi(client, "/auth/sign-out", { method: "POST" });
  await page.reload();

  await auth.waitForText("auth:welcome.sessionExpired");
});

test("a sign-in that times out keeps the form and can be retried", async ({
  app,
  auth,
  page,
  server,
  t,
}) => {
  await page.route("**/auth/password", () => undefined, { times: 1 });
  await app.openSignedOut();
  await app.signIn(await server.createScenario("client"));
  await expect(page.getByText(t("common:errors.timeout"))).toBeVisible({ timeout: 25_000 });

  await auth.press("auth:signIn.submit");

  await expect(page).toHaveURL("/home");
});

test("a guest's link to a client screen leads to Welcome", async ({ app, page }) => {
  await app.openSignedOut("/home");

  await expect(page).toHaveURL("/welcome");
});

test("a link opens its screen from a cold start, and Back leads to Home", async ({
  app,
  auth,
  page,
  server,
}) => {
  await app.openSignedIn(await server.createScenario("client"), "/payment-methods");
  await expect(page).toHaveURL("/payment-methods");

  await auth.press("common:actions.back");

  await expect(page).toHaveURL("/home");
});

test("a launch with the server unreachable draws Home from the encrypted cache", async ({
  app,
  network,
  page,
  server,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  const client = await server.createScenario("billing");
  await app.openSignedIn(client, "/");
  await expect(page.getByRole("button", { name: /Balance due, \$120\.00/ })).toBeVisible();
  await app.waitForSavedCache();
  await network.failRequests("GET /home");

  await page.goto("/");

  await expect(page.getByRole("button", { name: /Balance due, \$120\.00/ })).toBeVisible();
  expect(await readStorage()).not.toContain(client.accountId);
});

test("a sign-in offers to withdraw a deletion request", async ({ app, auth, server }) => {
  const client = await server.createScenario("client");
  await server.callApi(client, "/me/deletion", { method: "POST" });
  await app.openSignedOut();
  await app.signIn(client);

  await auth.press("auth:deletion.withdraw");

  await auth.waitForText("auth:deletion.withdrawn");
});
