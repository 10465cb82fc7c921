import { useEventListener } from "expo";
import { useIsFocused } from "expo-router";
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from "expo-video";
import { useEffect, useRef, useState } from "react";

import type { TrainingVideoRead } from "@/shared/api/generated";
import { useConfig } from "@/shared/lib/config";

import { getResumePosition } from "./playback";
import { useProgressReporting } from "./use-progress-reporting";

const TIME_UPDATE_INTERVAL_SEC = 0.25;

interface Playback {
  player: VideoPlayer;
  status: VideoPlayerStatus;
  isPlaying: boolean;
  timeSec: number;
  playFrom: (timeSec: number) => void;
}

function seekTo(player: VideoPlayer, timeSec: number): void {
  player.currentTime = timeSec;
}

/** A player that opens where the client left off and reports what they watch. */
export function usePlayback(video: TrainingVideoRead): Playback {
  const player = useVideoPlayer(`${useConfig().apiUrl}${video.url}`, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  const [status, setStatus] = useState(player.status);
  const [isPlaying, setIsPlaying] = useState(false);
  const [timeSec, setTimeSec] = useState(0);
  const hasResumedRef = useRef(false);
  useProgressReporting(player, video.id);

  // A screen that a notification opens on top leaves this one mounted.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  useEventListener(player, "playingChange", (event) => setIsPlaying(event.isPlaying));
  useEventListener(player, "timeUpdate", (event) => setTimeSec(event.currentTime));
  useEventListener(player, "statusChange", (event) => {
    setStatus(event.status);
    if (event.status !== "readyToPlay" || hasResumedRef.current) return;
    hasResumedRef.current = true;
    const positionSec = getResumePosition(video.positionSec, video.durationSec);
    seekTo(player, positionSec);
    setTimeSec(positionSec);
  });

  function playFrom(startSec: number): void {
    if (startSec !== timeSec) seekTo(player, startSec);
    player.play();
  }

  return { player, status, isPlaying, timeSec, playFrom };
}
