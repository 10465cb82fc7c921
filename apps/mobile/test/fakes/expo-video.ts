import { EventEmitter } from "expo";
import { useState } from "react";

export { View as VideoView } from "react-native";

/** Stands in for the native player, whose module cannot load in Jest. */
class FakeVideoPlayer extends EventEmitter<Record<string, (payload?: unknown) => void>> {
  currentTime = 0;
  playing = false;
  status = "loading";

  play() {
    this.playing = true;
    this.emit("playingChange", { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit("playingChange", { isPlaying: false });
  }

  setStatus(status: string) {
    this.status = status;
    this.emit("statusChange", { status });
  }

  advanceTo(timeSec: number) {
    while (this.currentTime < timeSec) this.seekTo(this.currentTime + 0.25);
  }

  seekTo(timeSec: number) {
    this.currentTime = timeSec;
    this.emit("timeUpdate", { currentTime: timeSec });
  }
}

const players: FakeVideoPlayer[] = [];

export function useVideoPlayer(): FakeVideoPlayer {
  const [player] = useState(() => {
    players.push(new FakeVideoPlayer());
    return getLatestPlayer();
  });
  return player;
}

export function getLatestPlayer(): FakeVideoPlayer {
  const player = players.at(-1);
  if (!player) throw new Error("No component has called useVideoPlayer");
  return player;
}
