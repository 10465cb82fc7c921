import { expect, test } from "../support/fixtures";
import { fillForms } from "../support/paperwork";

type FormPage = { items: { status: string | null; answers: object }[] };

test("prefilled forms are completed and kept as signed", async ({ app, page, server, t }) => {
  const client = await server.createScenario("client");
  await app.openSignedIn(client, `/forms?accountId=${client.accountId}`);

  await fillForms(page, t);

  await page.getByRole("button", { name: /Program agreement/ }).click();
  await expect(page.getByText(/You sent version 1 of this form/)).toBeVisible();
  await expect(page.getByText("01/01/1990")).toBeVisible();
});

test("a draft typed offline reaches the server on reconnecting", async ({
  app,
  network,
  page,
  server,
}) => {
  const client = await server.createScenario("client");
  const formsPath = `/forms?accountId=${client.accountId}`;
  await app.openSignedIn(client, formsPath);
  await page.getByRole("button", { name: /Vehicle details/ }).click();
  await network.goOffline();

  await page.getByRole("textbox", { name: "Make and model" }).fill("Honda Civic");
  await expect(page.getByRole("button", { name: "Submit" })).toBeDisabled();
  await network.goOnline();

  await expect
    .poll(async () => (await server.callApi<FormPage>(client, formsPath)).items[1])
    .toMatchObject({ status: "draft", answers: { model: "Honda Civic" } });
});
