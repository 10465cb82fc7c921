import { nanoid } from "@reduxjs/toolkit";
import { useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { api } from "@/shared/api/generated";
import { useOutbox } from "@/shared/store/use-outbox";

import { listPlayedSeconds, toWatchedRanges } from "./playback";

const REPORT_INTERVAL_SEC = 5;

/** Queues the seconds that `player` really played, and its position, for the server. */
export function useProgressReporting(player: VideoPlayer, videoId: string): void {
  const { enqueue } = useOutbox(api.endpoints.saveTrainingProgress);
  // A report holds all of this viewing, so it supersedes this viewing's reports and no others.
  const [replaceKey] = useState(() => `training:${nanoid()}`);
  const viewingRef = useRef({ seconds: new Set<number>(), timeSec: 0, unreportedSec: 0 });

  function reportProgress(): void {
    const viewing = viewingRef.current;
    if (viewing.unreportedSec === 0) return;
    viewing.unreportedSec = 0;
    const progressUpdate = {
      positionSec: Math.floor(viewing.timeSec),
      watchedRanges: toWatchedRanges(viewing.seconds),
    };
    enqueue({ videoId, progressUpdate }, { replaceKey });
  }

  function recordTime(timeSec: number, wasPlaying: boolean): void {
    const viewing = viewingRef.current;
    const playedSeconds = wasPlaying ? listPlayedSeconds(viewing.timeSec, timeSec) : [];
    for (const second of playedSeconds) viewing.seconds.add(second);
    viewing.unreportedSec += playedSeconds.length;
    viewing.timeSec = timeSec;
  }

  function recordStop(): void {
    recordTime(player.currentTime, true);
    reportProgress();
  }

  useEventListener(player, "timeUpdate", ({ currentTime }) => {
    recordTime(currentTime, player.playing);
    if (viewingRef.current.unreportedSec >= REPORT_INTERVAL_SEC) reportProgress();
  });
  useEventListener(player, "playingChange", ({ isPlaying }) => {
    if (!isPlaying) recordStop();
  });
  useEventListener(player, "playToEnd", recordStop);

  const reportOnExit = useEffectEvent(reportProgress);
  useEffect(() => () => reportOnExit(), []);
}
