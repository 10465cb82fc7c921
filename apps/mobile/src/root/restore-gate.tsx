import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { restoreDevice } from "@/shared/store/device-thunks";
import { useAppDispatch } from "@/shared/store/hooks";
import { restoreSession } from "@/shared/store/session-thunks";

import { CrashScreen } from "./crash-screen";

/**
 * Keeps the splash screen up until stored state is loaded. A router mounted earlier would see a
 * signed-out app and drop the link that launched it.
 */
export function RestoreGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<"restoring" | "restored" | "failed">("restoring");

  useEffect(() => {
    if (status !== "restoring") {
      SplashScreen.hide();
      return;
    }
    dispatch(restoreDevice())
      .then(() => dispatch(restoreSession()))
      .then(
        () => setStatus("restored"),
        () => setStatus("failed"),
      );
  }, [dispatch, status]);

  if (status === "failed") return <CrashScreen onRetry={() => setStatus("restoring")} />;
  return status === "restored" ? children : null;
}
