import { useEffect, useState } from "react";

const REFRESH_INTERVAL_MS = 60_000;

/** The time in epoch milliseconds, refreshed once a minute. */
export function useCurrentMinute(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => {
      setNow(Date.now());
    }, REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, []);
  return now;
}
