import { expect, test } from "../support/fixtures";
import { setPushPermission, waitForPushToken } from "../support/messaging";
import type { Scenario, Server } from "../support/server";
import { GATEWAY_URL } from "../support/server-urls";

type Preferences = { items: { channels: string[] }[] };

/** Push and email, in each of three categories. */
const DEFAULT_CHANNEL_COUNT = 6;

async function countChannels(server: Server, client: Scenario): Promise<number> {
  const { items } = await server.callApi<Preferences>(client, "/preferences");
  return items.flatMap(({ channels }) => channels).length;
}

test(
  "an emergency alert arrives by push and in the banner with all preferences off",
  { tag: "@acceptance-12" },
  async ({ app, page, server }) => {
    const client = await server.createScenario("client");
    const [token] = await Promise.all([
      waitForPushToken(page),
      app.openSignedIn(client, "/preferences"),
    ]);
    let expectedCount = DEFAULT_CHANNEL_COUNT;
    for (const category of ["Billing", "Visits", "Account"]) {
      for (const channel of ["Push", "Email"]) {
        await page.getByRole("switch", { name: `${category}: ${channel}` }).click();
        expectedCount -= 1;
        await expect.poll(() => countChannels(server, client)).toBe(expectedCount);
      }
    }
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

  await page.getByText("Centers closed today").click();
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
  const textSwitch = page.getByRole("switch", { name: "Billing: Text" });
  await app.openSignedIn(client, "/preferences");
  await textSwitch.click();
  await page.getByRole("button", { name: "I agree" }).click();
  await expect.poll(() => countChannels(server, client)).toBe(DEFAULT_CHANNEL_COUNT + 1);

  const data = { phone: client.phone, body: "STOP" };
  await request.post(`${GATEWAY_URL}/control/inbound-texts`, { data });
  await expect.poll(() => countChannels(server, client)).toBe(DEFAULT_CHANNEL_COUNT);
  await page.reload();

  await expect(textSwitch).not.toBeChecked();
});
