import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { useAdapters } from "@/shared/adapters/adapters";
import { LockedContext } from "@/shared/lib/locked-context";
import { useIsSignedIn } from "@/shared/store/hooks";

import { useAppLock } from "../lib/use-app-lock";
import { LockCover } from "./lock-cover";

/**
 * Keeps a signed-in client's screens out of the app switcher and behind the optional lock.
 * `children` stay mounted while locked, so forms keep their input and uploads go on.
 */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const { appSwitcher } = useAdapters();
  const isSignedIn = useIsSignedIn();
  const { isLocked, unlock } = useAppLock();

  useEffect(() => {
    if (!isSignedIn) return;
    void appSwitcher.hideContent();
    return () => void appSwitcher.showContent();
  }, [appSwitcher, isSignedIn]);

  return (
    <LockedContext value={isLocked}>
      <View className="flex-1" collapsable={false} aria-hidden={isLocked}>
        {children}
      </View>
      {isLocked && <LockCover onUnlock={unlock} />}
    </LockedContext>
  );
}
