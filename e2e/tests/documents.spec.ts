import { expect, test } from "../support/fixtures";
import { buildPdf, buildPhoto, chooseFile, confirmUpload } from "../support/paperwork";
import { API_URL } from "../support/server-urls";

type DocumentPage = { items: { id: string; reference: string }[] };

test.describe("a new document", () => {
  let client: { token: string };

  test.beforeEach(async ({ app, page, server }) => {
    const scenario = await server.createScenario("client");
    client = scenario;
    await app.openSignedIn(scenario, "/documents");
    await page.getByRole("button", { name: "Add a document" }).click();
    await page.getByRole("button", { name: "Court order" }).click();
  });

  test(
    "a 12 MB PDF gets the size message",
    { tag: "@acceptance-9" },
    async ({ page, server, t }) => {
      await chooseFile(page, t, buildPdf(12 * 1024 * 1024));

      await expect(page.getByRole("alert")).toContainText("That file is over 10 MB");
      expect((await server.callApi<DocumentPage>(client, "/documents")).items).toEqual([]);
    },
  );

  test("a sideways photo is resized and stored upright", async ({ page, server, t }) => {
    await chooseFile(page, t, await buildPhoto(page));
    await confirmUpload(page, t);
    await expect(page.getByRole("button", { name: /Court order.*Uploaded/ })).toBeVisible();

    const [document] = (await server.callApi<DocumentPage>(client, "/documents")).items;
    const storedSize = await page.evaluate(
      async ({ url, token }) => {
        const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
        const { width, height } = await createImageBitmap(await response.blob());
        return { width, height };
      },
      { url: `${API_URL}/documents/${document?.id}/file`, token: client.token },
    );
    expect(storedSize).toEqual({ width: 2400, height: 1500 });
  });

  test("an upload whose response is lost is stored once after a restart", async ({
    page,
    server,
    t,
  }) => {
    // Playwright's routes cannot see a file in a request body, so they could not forward it.
    const devTools = await page.context().newCDPSession(page);
    devTools.on("Fetch.requestPaused", ({ requestId, request }) => {
      void (request.method === "POST"
        ? devTools.send("Fetch.failRequest", { requestId, errorReason: "ConnectionReset" })
        : devTools.send("Fetch.continueRequest", { requestId }));
    });
    await devTools.send("Fetch.enable", {
      patterns: [{ urlPattern: `${API_URL}/documents`, requestStage: "Response" }],
    });
    await chooseFile(page, t, buildPdf());
    await confirmUpload(page, t);
    await expect(page.getByText("The connection dropped")).toBeVisible();
    const storedPage = await server.callApi<DocumentPage>(client, "/documents");
    expect(storedPage.items).toHaveLength(1);

    await devTools.detach();
    await page.reload();

    await expect(page.getByText(`Reference ${storedPage.items[0]?.reference}`)).toBeVisible();
    expect(await server.callApi<DocumentPage>(client, "/documents")).toEqual(storedPage);
  });
});

test("a rejected document shows its reason and is replaced", async ({ app, page, server, t }) => {
  await app.openSignedIn(await server.createScenario("rejected-document"), "/documents");
  await expect(page.getByRole("alert")).toContainText("The policy dates are cut off.");

  await page.getByRole("button", { name: "Replace", exact: true }).click();
  await chooseFile(page, t, buildPdf());
  await confirmUpload(page, t);

  await expect(page.getByRole("button", { name: /Proof of insurance.*Uploaded/ })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("button", { name: /Proof of insurance.*Replaced/ })).toBeVisible();
  await expect(page.getByText("The policy dates are cut off.")).toBeHidden();
});
