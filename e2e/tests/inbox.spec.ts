import { expect, test } from "../support/fixtures";
import { setPushPermission, waitForPushToken } from "../support/messaging";
import { GATEWAY_URL } from "../support/server-urls";

type Preferences = { items: { channels: string[] }[] };

test(
  "an emergency alert arrives by push and in the banner with all preferences off",
  { tag: "@acceptance-12" },
  async ({ app, page, server }) => {
    const client = await server.createScenario("client");
    const [token] = await Promise.all([
      waitForPushToken(page),
      app.openSignedIn(client, "/preferences"),
    ]);
    for (const category of ["Billing", "Appointments", "Account"]) {
      for (const channel of ["Push", "Email"]) {
        await page.getByRole("switch", { name: `${category}: ${channel}` }).click();
        await page.waitForResponse(
          (response) =>
            response.request().method() === "GET" && response.url().endsWith("/preferences"),
        );
      }
    }
    const { items } = await server.callApi<Preferences>(client, "/preferences");
    expect(items.flatMap(({ channels }) => channels)).toEqual([]);
    await page.getByRole("button", { name: "Back" }).click();
    await expect(page.getByRole("button", { name: "Inbox", exact: true })).toBeVisible();

    await server.createScenario("alert", { accountId: client.accountId });

    await expect(page.getByRole("alert").getByText("Centers closed today")).toBeVisible();
    expect(await server.getMessages(token)).toMatchObject([{ channel: "push", isEmergency: true }]);
  },
);

test("with push denied, the banner and the inbox still work", async ({ app, page, server }) => {
  const client = await server.createScenario("client");
  await server.createScenario("alert", { accountId: client.accountId });
  await app.openSignedIn(client);
  await expect(page.getByText("Centers closed today")).toBeVisible();
  await setPushPermission(page, "denied");

  await page.getByRole("button", { name: /Centers closed today/ }).click();
  await expect(page.getByText(/In effect until/)).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Inbox", exact: true }).click();

  await expect(page.getByRole("button", { name: /Emergency alert · Today/ })).toBeVisible();
});

test("tapping a push opens its alert", async ({ app, page, server }) => {
  const client = await server.createScenario("client");
  await Promise.all([waitForPushToken(page), app.openSignedIn(client, "/inbox")]);
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await server.createScenario("alert", { accountId: client.accountId });
  await expect(page.getByText("1 unread")).toBeVisible();

  await page.evaluate("devPush.openLast()");

  await expect(page.getByRole("heading", { name: "Centers closed today" })).toBeVisible();
});

test("an inbound STOP turns texts off", async ({ app, page, request, server }) => {
  const client = await server.createScenario<{ phone: string }>("client");
  const countChannels = async () =>
    (await server.callApi<Preferences>(client, "/preferences")).items[0]?.channels.length;
  const textSwitch = page.getByRole("switch", { name: "Billing: Text" });
  await app.openSignedIn(client, "/preferences");
  await textSwitch.click();
  await page.getByRole("button", { name: "I agree" }).click();
  await expect.poll(countChannels).toBe(3);

  const data = { phone: client.phone, body: "STOP" };
  await request.post(`${GATEWAY_URL}/control/inbound-texts`, { data });
  await expect.poll(countChannels).toBe(2);
  await page.reload();

  await expect(textSwitch).not.toBeChecked();
});
