import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/shared/adapters/adapters";
import type { BiometricsResult } from "@/shared/adapters/biometrics";
import { useIsSignedIn } from "@/shared/store/hooks";
import { useDevicePreferences } from "@/shared/store/use-device-preferences";

import { watchBackgrounding } from "./watch-backgrounding";

interface AppLock {
  isLocked: boolean;
  unlock: () => Promise<void>;
}

/** Locks at launch and whenever the user leaves. Signing in or enabling the lock does not lock. */
export function useAppLock(): AppLock {
  const { t } = useTranslation("privacy");
  const { biometrics } = useAdapters();
  const { isAppLockEnabled, setPreferences } = useDevicePreferences();
  const isLockActive = useIsSignedIn() && isAppLockEnabled;
  const [isLocked, setIsLocked] = useState(isLockActive);
  if (isLocked && !isLockActive) setIsLocked(false);

  function applyResult(result: BiometricsResult): void {
    if (result === "confirmed") setIsLocked(false);
    // Removing the passcode requires knowing it, and leaves the phone nothing to check.
    if (result === "unavailable") setPreferences({ isAppLockEnabled: false });
  }

  const unlock = (): Promise<void> => biometrics.authenticate(t("lock.prompt")).then(applyResult);

  const promptIfLocked = useEffectEvent(() => {
    if (isLocked) void unlock();
  });
  const lockAndPrompt = useEffectEvent(() => {
    setIsLocked(true);
    void unlock();
  });

  useEffect(() => promptIfLocked(), []);
  useEffect(() => {
    if (!isLockActive) return;
    return watchBackgrounding({
      onLeave: () => setIsLocked(true),
      onReturn: () => lockAndPrompt(),
    });
  }, [isLockActive]);

  return { isLocked, unlock };
}
