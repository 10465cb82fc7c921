import type { WatchedRange } from "@/shared/api/generated";

/** A longer step between two time updates is a seek. */
const MAX_STEP_SEC = 2;
const RESTART_MARGIN_SEC = 2;

/** Returns the whole seconds whose end was played between two time updates. */
export function listPlayedSeconds(previousTimeSec: number, timeSec: number): number[] {
  if (timeSec < previousTimeSec || timeSec - previousTimeSec > MAX_STEP_SEC) return [];
  const firstSecond = Math.floor(previousTimeSec);
  return Array.from(
    { length: Math.floor(timeSec) - firstSecond },
    (_, index) => firstSecond + index,
  );
}

export function toWatchedRanges(seconds: Iterable<number>): WatchedRange[] {
  const ranges: WatchedRange[] = [];
  for (const second of [...seconds].sort((left, right) => left - right)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endSec === second) lastRange.endSec += 1;
    else ranges.push({ startSec: second, endSec: second + 1 });
  }
  return ranges;
}

/** A video that was left at its end starts again. */
export function getResumePosition(positionSec: number, durationSec: number): number {
  return positionSec > durationSec - RESTART_MARGIN_SEC ? 0 : positionSec;
}

export function formatVideoTime(timeSec: number): string {
  return `${Math.floor(timeSec / 60)}:${String(Math.floor(timeSec % 60)).padStart(2, "0")}`;
}
