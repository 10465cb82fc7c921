import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useIsOnline } from "./use-is-online";

/** While online, calls `onResume` on mount, on reconnecting and on return to the foreground. */
export function useResumeEffect(onResume: () => void): void {
  const isOnline = useIsOnline();
  const handleResume = useEffectEvent(onResume);

  useEffect(() => {
    if (!isOnline) return;
    handleResume();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") handleResume();
    });
    return () => subscription.remove();
  }, [isOnline]);
}
