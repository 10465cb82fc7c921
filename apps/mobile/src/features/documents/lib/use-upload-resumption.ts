import { useEffect, useEffectEvent, useRef } from "react";

import { useIsOnline } from "@/shared/lib/use-is-online";
import { useResumeEffect } from "@/shared/lib/use-resume-effect";
import { useAppSelector } from "@/shared/store/hooks";

import { selectPendingUploads } from "./pending-uploads";
import { useSendUpload } from "./use-pending-uploads";

const FIRST_RETRY_DELAY_MS = 15_000;
// Each attempt can send megabytes over a metered connection.
const MAX_RETRY_DELAY_MS = 600_000;

/**
 * Resends unconfirmed uploads at launch, on reconnecting, on return to the foreground and, with
 * exponential backoff, after a failure.
 */
export function useUploadResumption(): void {
  const isOnline = useIsOnline();
  const sendUpload = useSendUpload({ isAutomatic: true });
  const uploads = useAppSelector(selectPendingUploads).filter(({ refusal }) => !refusal);
  const hasFailedUpload = useAppSelector(({ uploadAttempts }) =>
    uploads.some(({ id }) => uploadAttempts[id]?.status === "failed"),
  );
  const hasUploads = uploads.length > 0;
  const retryDelayMsRef = useRef(FIRST_RETRY_DELAY_MS);

  function resumeUploads(): void {
    for (const upload of uploads) void sendUpload(upload);
  }
  useResumeEffect(resumeUploads);

  const retryUploads = useEffectEvent(() => {
    retryDelayMsRef.current = Math.min(retryDelayMsRef.current * 2, MAX_RETRY_DELAY_MS);
    resumeUploads();
  });
  useEffect(() => {
    if (!hasUploads) retryDelayMsRef.current = FIRST_RETRY_DELAY_MS;
    if (!isOnline || !hasFailedUpload) return;
    // An attempt that fails before the next render does not restart this effect.
    const timer = setInterval(() => retryUploads(), retryDelayMsRef.current);
    return () => clearInterval(timer);
  }, [hasFailedUpload, hasUploads, isOnline]);
}
