import { AuthScreens, buildUnusedEmail, buildUnusedPhone } from "../support/auth";
import { Wizard } from "../support/enrollment";
import { test as baseTest, expect } from "../support/fixtures";
import { startCountingInput } from "../support/input-counter";

const INTERLOCK_DOCUMENTS = ["Driver’s license", "Court order", "Vehicle registration"];
const CHECKIN_DOCUMENTS = ["Driver’s license", "Court order"];

type Draft = { draft: { centerId: string; slotId: string; step: string } };
type Slots = { items: { id: string; booked: number }[] };

const test = baseTest.extend<{ auth: AuthScreens; wizard: Wizard }>({
  auth: ({ page, server, t }, use) => use(new AuthScreens(page, server, t)),
  wizard: ({ page, t }, use) => use(new Wizard(page, t)),
});

// The tests book the same center's earliest slots.
test.describe.configure({ mode: "default" });

test(
  "a complete enrollment books the installation",
  { tag: "@acceptance-2" },
  async ({ app, page, server, wizard }) => {
    const client = await server.createScenario("no-accounts");
    await app.openSignedIn(client, "/");
    await wizard.completeThroughReminders("interlock");
    await wizard.completePaperwork(INTERLOCK_DOCUMENTS);
    const { draft } = await server.callApi<Draft>(client, "/enrollment");
    const getBookedCount = async () => {
      const slots = await server.callApi<Slots>(client, `/centers/${draft.centerId}/slots`);
      return slots.items.find(({ id }) => id === draft.slotId)?.booked ?? NaN;
    };
    const initialBookedCount = await getBookedCount();

    await wizard.getButton("enrollment:review.submit").click();

    await expect(page.getByText("What to bring")).toBeVisible();
    expect(await server.callApi(client, "/accounts")).toMatchObject({
      items: [{ status: "pending_install" }],
    });
    expect(await server.callApi(client, "/appointments")).toMatchObject({
      items: [{ status: "booked" }],
    });
    expect(await getBookedCount()).toBe(initialBookedCount + 1);
  },
);

test("from Welcome, enrollment takes at most 50 taps and 14 typed fields", async ({
  app,
  auth,
  page,
  server,
  wizard,
}) => {
  const counts = await startCountingInput(page);
  const phone = buildUnusedPhone();
  await app.openSignedOut();

  // Signing up by email is the longer way: it adds a password and a second code.
  await auth.press("auth:welcome.becomeClient");
  await auth.press("auth:signUp.useEmail");
  await auth.proveContact(buildUnusedEmail());
  await auth.press("auth:newUser.create");
  await auth.fill("newPassword", "quiet harbor lantern");
  await auth.press("auth:createPassword.submit");
  await wizard.chooseProgram("interlock");
  await wizard.continueTo(2);
  await wizard.typeDetails();
  await auth.fill("phone", phone);
  await auth.press("common:actions.continue");
  await auth.fill("code", await server.waitForCode(phone));
  await wizard.completeVisitSteps();
  await wizard.completePaperwork(INTERLOCK_DOCUMENTS);
  await wizard.getButton("enrollment:review.submit").click();

  await expect(page.getByText("You're enrolled")).toBeVisible();
  test.info().annotations.push({ type: "input", description: JSON.stringify(counts) });
  expect(counts.typedFieldCount).toBeLessThanOrEqual(14);
  expect(counts.tapCount).toBeLessThanOrEqual(50);
});

test("a check-in client with a phone and no email enrolls", async ({ app, auth, page, wizard }) => {
  await app.openSignedOut();
  await auth.press("auth:welcome.becomeClient");
  await auth.proveContact(buildUnusedPhone());
  await auth.press("auth:newUser.create");
  await wizard.completeThroughReminders("checkin");
  await wizard.completePaperwork(CHECKIN_DOCUMENTS);

  await wizard.getButton("enrollment:review.submit").click();
  await wizard.getButton("enrollment:confirmation.done").click();

  await expect(page.getByRole("button", { name: /^Intake/ })).toBeVisible();
});

test("a new install resumes at the saved step", async ({ app, server, wizard }) => {
  const client = await server.createScenario("no-accounts");
  await app.openSignedIn(client, "/");
  await wizard.completeThroughReminders("mobile");
  await expect
    .poll(async () => (await server.callApi<Draft>(client, "/enrollment")).draft.step)
    .toBe("forms");

  await app.openSignedIn(client, "/");

  await wizard.waitForStep(6);
});

test("an app that is ended while the picker is open resumes at Documents", async ({
  app,
  page,
  server,
  t,
  wizard,
}) => {
  await app.openSignedIn(await server.createScenario("no-accounts"), "/");
  await wizard.completeThroughReminders("checkin");
  await wizard.skipTo(7);
  await page.getByRole("button", { name: /^Court order/ }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: t("documents:source.camera") }).click();
  await fileChooser;

  await page.goto("/");

  await wizard.waitForStep(7);
});

test.describe("on a phone in Honolulu", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });

  test("a birth date of 1990-01-01 stays 1990-01-01", async ({ app, page, server, wizard }) => {
    const client = await server.createScenario("no-accounts");
    await app.openSignedIn(client, "/");
    await wizard.completeThroughReminders("checkin");

    await wizard.skipTo(7);
    await wizard.skipTo(8);
    await wizard.continueTo(9);

    await expect(page.getByText("Jan 1, 1990")).toBeVisible();
    expect(await server.callApi(client, "/enrollment")).toMatchObject({
      details: { dob: "1990-01-01" },
    });
  });
});

test("a client links an existing account from step 1", async ({ app, page, server, wizard }) => {
  const { accountNumber, licenceLast4 } = await server.createScenario<{
    accountNumber: string;
    licenceLast4: string;
  }>("unlinked-account");
  await app.openSignedIn(await server.createScenario("no-accounts"), "/");

  await wizard.getButton("enrollment:program.haveAccount").click();
  await wizard.getField("enrollment:link.accountNumber").fill(accountNumber.replace("-", " "));
  await wizard.getField("enrollment:link.licenceLast4").fill(licenceLast4);
  await wizard.getButton("enrollment:link.submit").click();

  await expect(
    page.getByRole("button", { name: `account ${accountNumber}. Switch` }),
  ).toBeVisible();
});
