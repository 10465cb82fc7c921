import { AppState } from "react-native";

import { isSystemScreenOpen } from "@/shared/lib/system-screens";

export const SYSTEM_SCREEN_GRACE_MS = 5 * 60_000;

interface BackgroundingListeners {
  onLeave: () => void;
  onReturn: () => void;
}

/**
 * Reports each time that the user leaves the app and comes back, and returns a function that
 * stops. Time on a system screen counts as leaving only once it exceeds the grace period.
 */
export function watchBackgrounding({ onLeave, onReturn }: BackgroundingListeners): () => void {
  let graceEndsAt: number | null = null;

  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "background" && graceEndsAt === null) {
      const isLeaving = !isSystemScreenOpen();
      graceEndsAt = isLeaving ? 0 : Date.now() + SYSTEM_SCREEN_GRACE_MS;
      if (isLeaving) onLeave();
    }
    if (status === "active") {
      if (graceEndsAt !== null && Date.now() > graceEndsAt) onReturn();
      graceEndsAt = null;
    }
  });
  return () => subscription.remove();
}
