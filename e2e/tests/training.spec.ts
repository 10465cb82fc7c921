import { expect, test } from "../support/fixtures";

type VideoPage = { items: { watchedSec: number; completed: boolean }[] };

test("a video resumes after a restart and completes once watched", async ({
  app,
  page,
  server,
}) => {
  const client = await server.createScenario("client");
  await app.openSignedIn(client, "/training");
  await page.getByRole("button", { name: /Your first visit/ }).click();
  await page.getByRole("button", { name: "Play", exact: true }).click();
  await expect(page.getByTestId("caption")).toContainText("Arrive ten minutes early");
  await page.getByRole("button", { name: "Pause" }).click();
  await expect(page.getByText(/% watched/).filter({ visible: true })).toBeVisible();

  await page.reload();
  await page.getByRole("button", { name: /Resume at 0:0\d/ }).click();

  await expect(page.getByText("Completed")).toBeVisible({ timeout: 20_000 });
});

test("skipping to the last part completes nothing", async ({ app, page, server }) => {
  const client = await server.createScenario("client");
  await app.openSignedIn(client, "/training");
  await page.getByRole("button", { name: /Your first visit/ }).click();
  await expect(page.getByRole("button", { name: "Play", exact: true })).toBeEnabled();

  await page.getByRole("button", { name: /A technician will practice/ }).click();

  await expect(page.getByText(/% watched/).filter({ visible: true })).toBeVisible();
  const [video] = (await server.callApi<VideoPage>(client, "/training")).items;
  expect(video?.watchedSec).toBeLessThanOrEqual(4);
  expect(video?.completed).toBe(false);
});
