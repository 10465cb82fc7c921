import { act, screen, waitFor } from "@testing-library/react-native";

import type { TrainingVideoDetail } from "@/shared/api/generated";

import { getLatestPlayer } from "../../../../test/fakes/expo-video";
import { press } from "../../../../test/press";
import { renderApp } from "../../../../test/render-app";
import { mockApi } from "../../../../test/server";
import { VideoScreen } from "./video-screen";

async function renderVideo(positionSec = 0) {
  mockApi("GET /training/video-1", {
    id: "video-1",
    title: "Taking a test",
    url: "/training/video-1/video.mp4",
    durationSec: 100,
    watchedSec: 0,
    positionSec,
    completed: false,
    captions: [{ startSec: 2, endSec: 4, text: "Rinse your mouth." }],
  } satisfies TrainingVideoDetail);
  const reports = mockApi("PUT /training/video-1/progress");
  await renderApp(<VideoScreen />, { params: { videoId: "video-1" } });
  await screen.findByText("Taking a test");
  const player = getLatestPlayer();
  act(() => player.setStatus("readyToPlay"));
  return { player, reports };
}

test("a video opens where the client left off", async () => {
  const { player } = await renderVideo(42);

  await press("Resume at 0:42");

  expect(player).toMatchObject({ currentTime: 42, playing: true });
});

test("a video that was left at its end starts again", async () => {
  const { player } = await renderVideo(100);

  expect(player.currentTime).toBe(0);
});

test("seconds that were skipped are not reported as watched", async () => {
  const { player, reports } = await renderVideo();
  await press("Play");

  act(() => {
    player.advanceTo(2);
    player.seekTo(95);
    player.advanceTo(97);
  });
  await press("Pause");

  await waitFor(() => expect(reports).toHaveLength(1));
  expect(reports[0]?.body).toEqual({
    positionSec: 97,
    watchedRanges: [
      { startSec: 0, endSec: 2 },
      { startSec: 95, endSec: 97 },
    ],
  });
});

test("leaving during playback reports the progress", async () => {
  const { player, reports } = await renderVideo();
  await press("Play");
  act(() => player.advanceTo(3));

  screen.unmount();

  await waitFor(() => expect(reports[0]?.body).toMatchObject({ positionSec: 3 }));
});

test("the caption follows the playback time", async () => {
  const { player } = await renderVideo();

  act(() => player.seekTo(3));

  expect(screen.getByTestId("caption")).toHaveTextContent("Rinse your mouth.");
});

test("a video that fails to load can be loaded again", async () => {
  const { player } = await renderVideo();
  act(() => player.setStatus("error"));

  await press("Try again");

  expect(getLatestPlayer()).not.toBe(player);
});
