import { expect, test } from "../support/fixtures";
import { sendNote, waitForPushToken } from "../support/messaging";
import type { Scenario, Server } from "../support/server";

async function listBodies(server: Server, client: Scenario<{ accountId: string }>) {
  const path = `/notes?accountId=${client.accountId}`;
  const { items } = await server.callApi<{ items: { body: string }[] }>(client, path);
  return items.map(({ body }) => body).reverse();
}

test(
  "a note added offline is queued, then syncs",
  { tag: "@acceptance-10" },
  async ({ app, network, page, server, t }) => {
    const client = await server.createScenario("client");
    await app.openSignedIn(client, "/notes");
    await expect(page.getByText("No notes yet")).toBeVisible();
    await network.goOffline();

    await sendNote(page, t, "Repair is done.");
    await expect(page.getByText("Queued")).toBeVisible();
    expect(await listBodies(server, client)).toEqual([]);
    await network.goOnline();

    await expect.poll(() => listBodies(server, client)).toEqual(["Repair is done."]);
    await expect(page.getByText(/Queued|Sending/)).toBeHidden();
    await expect(page.getByText("Repair is done.")).toBeVisible();
  },
);

test("unsent notes and the draft survive a restart", async ({ app, network, page, server, t }) => {
  const client = await server.createScenario("client");
  const restoreNotes = await network.failRequests("POST /notes");
  await app.openSignedIn(client, "/notes");
  await sendNote(page, t, "First");
  await sendNote(page, t, "Second");
  await page.getByLabel("Write a note").fill("Still typing");
  // The retry comes two seconds later, by when the draft has been written to storage.
  await page.waitForRequest((request) => request.method() === "POST");

  await page.reload();
  await expect(page.getByText("Sending")).toHaveCount(2);
  await expect(page.getByLabel("Write a note")).toHaveValue("Still typing");
  await restoreNotes();

  await expect
    .poll(() => listBodies(server, client), { timeout: 20_000 })
    .toEqual(["First", "Second"]);
});

test("a staff reply arrives in the open thread by push", async ({ app, page, server, t }) => {
  const client = await server.createScenario("client");
  await Promise.all([waitForPushToken(page), app.openSignedIn(client, "/notes")]);
  await sendNote(page, t, "Can I test from Denver?");
  await expect.poll(() => listBodies(server, client)).toHaveLength(1);

  await server.createScenario("staff-reply", { accountId: client.accountId, body: "You can." });

  await expect(page.getByText("You can.")).toBeVisible();
});

test("a long thread opens at its newest note and pages upward", async ({
  app,
  page,
  server,
  t,
}) => {
  const client = await server.createScenario("client");
  for (let index = 1; index <= 25; index += 1) {
    const data = { accountId: client.accountId, body: `Note ${index}.` };
    await server.callApi(client, "/notes", { method: "POST", data });
  }
  await app.openSignedIn(client, "/notes");
  await expect(page.getByText("Note 25.")).toBeInViewport();
  await sendNote(page, t, "Newest");
  await expect(page.getByText("Newest")).toBeInViewport();

  await page.getByText("Newest").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText("Note 1.")).toBeInViewport({ timeout: 500 });
  }).toPass();
});
