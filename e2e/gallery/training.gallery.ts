import { expect, test } from "../support/gallery";

type VideoPage = { items: { id: string }[] };

test("training", async ({ app, capture, network, page, server, t }) => {
  const client = await server.createScenario("client");
  const { items } = await server.callApi<VideoPage>(client, "/training");
  for (const [index, endSec] of [12, 6].entries()) {
    await server.callApi(client, `/training/${items[index]?.id}/progress`, {
      method: "PUT",
      data: { positionSec: endSec, watchedRanges: [{ startSec: 0, endSec }] },
    });
  }
  await app.openSignedIn(client, "/training");
  await expect(page.getByText(t("training:completed"))).toBeVisible();
  await capture("training");

  await page.getByRole("button", { name: /Taking a test|Cómo hacer/ }).click();
  await expect(page.getByText(t("training:resume", { time: "0:06" }))).toBeVisible();
  await capture("video");

  await network.failRequests("GET /training/*/video.mp4");
  await page.reload();
  await expect(page.getByText(t("training:playbackFailed"))).toBeVisible();
  await capture("video-error");
});

test("loading and error", async ({ app, capture, network, page, server, t }) => {
  await network.failRequests("GET /training");
  const releaseRequests = await network.holdRequests("GET /training");
  await app.openSignedIn(await server.createScenario("client"), "/training");
  await expect(page.getByText(t("training:intro"))).toBeVisible();
  await capture("training-loading");

  await releaseRequests();
  await expect(page.getByRole("button", { name: t("common:actions.retry") })).toBeVisible();
  await capture("training-error");
});
