import { AuthScreens, buildUnusedEmail } from "../support/auth";
import { test as baseTest, expect } from "../support/gallery";

const test = baseTest.extend<{ auth: AuthScreens }>({
  auth: ({ page, server, t }, use) => use(new AuthScreens(page, server, t)),
});

test("welcome and sign-in", async ({ app, auth, capture, network }) => {
  await app.openSignedOut();
  await auth.waitForText("auth:welcome.tagline");
  await capture("welcome");

  await auth.press("auth:welcome.signIn");
  await auth.waitForText("auth:signIn.title");
  await capture("sign-in");

  await auth.press("auth:signIn.submit");
  await auth.waitForText("auth:validation.password");
  await capture("sign-in-invalid");

  await network.goOffline();
  await auth.fill("email", "jordan@example.com");
  await auth.fill("password", "any password");
  await auth.press("auth:signIn.submit");
  await auth.waitForText("common:errors.offline");
  await capture("sign-in-offline");
});

test("sign-up", async ({ app, auth, capture, page, server }) => {
  const email = buildUnusedEmail();
  await app.openSignedOut();
  await auth.press("auth:welcome.becomeClient");
  await auth.fill("phone", "2145550142");
  await capture("sign-up");

  await auth.press("auth:signUp.useEmail");
  await auth.requestCode(email);
  await auth.fill("code", "482");
  await capture("code");

  const code = await server.waitForCode(email);
  await auth.fill("code", code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert").first()).toBeVisible();
  await capture("code-wrong");

  await auth.fill("code", code);
  await auth.waitForText("auth:newUser.title");
  await capture("new-user");

  await auth.press("auth:newUser.create");
  await auth.fill("newPassword", "quiet har");
  await capture("create-password");

  await auth.fill("newPassword", "quiet harbor lantern");
  await capture("create-password-valid");
});

test("password reset", async ({ app, auth, capture }) => {
  await app.openSignedOut();
  await auth.press("auth:welcome.signIn");
  await auth.press("auth:signIn.forgotPassword");
  await auth.waitForText("auth:resetPassword.title");
  await capture("reset-password");

  await auth.requestCode(buildUnusedEmail());
  await capture("reset-password-code");
});

test("text sign-in", async ({ app, auth, capture, server }) => {
  const { phone } = await server.createScenario<{ phone: string }>("client", { daysUnseen: 46 });
  await app.openSignedOut();
  await auth.press("auth:welcome.signIn");
  await auth.press("auth:signIn.useTextCode");
  await auth.waitForText("auth:textSignIn.title");
  await capture("text-sign-in");

  await auth.proveContact(phone);
  await auth.waitForText("auth:dob.title");
  await capture("date-of-birth");
});

test("expired session and unknown link", async ({ app, auth, capture, network, server }) => {
  await app.openSignedIn(await server.createScenario("client"), "/no-such-page");
  await auth.waitForText("common:notFound.title");
  await capture("not-found");

  await network.failRequests("GET /home", { status: 401, code: "expired", message: "" });
  await auth.press("common:notFound.action");
  await auth.waitForText("auth:welcome.sessionExpired");
  await capture("welcome-session-expired");
});

test("offer to withdraw a deletion request", async ({ app, auth, capture, server }) => {
  const client = await server.createScenario("client");
  await server.callApi(client, "/me/deletion", { method: "POST" });
  await app.openSignedOut();
  await app.signIn(client);
  await auth.waitForText("auth:deletion.title");
  await capture("withdraw-deletion");
});
