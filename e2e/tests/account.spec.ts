import { expect, test } from "../support/fixtures";

test("a ZIP code fills in the city and state of a new address", async ({ app, page, server }) => {
  await app.openSignedIn(await server.createScenario("client"), "/account");
  await page.getByRole("button", { name: "Jordan Sample" }).click();
  await page.getByRole("button", { name: /^Address/ }).click();

  await page.getByLabel("Street address").fill("5 Sample Ave");
  await page.getByLabel("ZIP code").fill("74103");
  await expect(page.getByLabel("City")).toHaveValue("Tulsa");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: /5 Sample Ave, Tulsa, OK 74103/ })).toBeVisible();
});

test("leaving an edited address asks first", async ({ app, page, server }) => {
  await app.openSignedIn(await server.createScenario("client"), "/profile");
  await page.getByRole("button", { name: /^Address/ }).click();
  await page.getByLabel("Street address").fill("5 Sample Ave");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(page.getByLabel("Street address")).toHaveValue("5 Sample Ave");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Discard" }).click();
  await expect(page.getByRole("button", { name: /100 Example St/ })).toBeVisible();
});

test("a new email is proved by code after reauthentication", async ({ app, page, server }) => {
  const client = await server.createScenario<{ userId: string }>("client");
  await server.createScenario("stale-sign-in", { userId: client.userId });
  const email = `new-${client.email}`;
  await app.openSignedIn(client, "/profile");

  await page.getByRole("button", { name: /^Email/ }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("textbox", { name: /code/i }).fill(await server.waitForCode(email, 0));
  await page.getByLabel("Current password", { exact: true }).fill(client.password);
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByRole("button", { name: email })).toBeVisible();
});

test("a name changes once staff approve the request", async ({ app, page, server }) => {
  const client = await server.createScenario<{ userId: string }>("client");
  await app.openSignedIn(client, "/profile");
  const nameRow = page.getByRole("button", { name: /^Legal name/ });

  await nameRow.click();
  await page.getByLabel("New legal name").fill("Jordan Example");
  await page.getByRole("button", { name: "Send request" }).click();
  await expect(nameRow).toContainText(/Jordan Sample.*In review/);
  await server.createScenario("review-change-request", { userId: client.userId });
  await page.reload();

  await expect(nameRow).toContainText(/Jordan Example.*Approved/);
});

test("the chosen language also reaches the server", async ({ app, page, server }) => {
  const client = await server.createScenario("client");
  await app.openSignedIn(client, "/settings");

  await page.getByRole("radio", { name: "Español" }).click();

  await expect(page.getByRole("heading", { name: "Configuración" })).toBeVisible();
  await expect.poll(() => server.callApi(client, "/me")).toMatchObject({ language: "es" });
});
