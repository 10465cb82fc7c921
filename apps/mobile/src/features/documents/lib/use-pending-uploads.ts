import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useToast } from "@/shared/components";
import { useIsOnline } from "@/shared/lib/use-is-online";
import { useAppDispatch, useAppSelector } from "@/shared/store/hooks";

import { type PendingUpload, selectPendingUploads, sendUpload } from "./pending-uploads";

export function usePendingUploads(accountId: string): PendingUpload[] {
  return useAppSelector(selectPendingUploads).filter(
    ({ target }) => target.accountId === accountId,
  );
}

/** Returns a function that sends an upload and, on success, announces its reference. */
export function useSendUpload(): (upload: PendingUpload) => Promise<void> {
  const { t } = useTranslation("documents");
  const dispatch = useAppDispatch();
  const toast = useToast();

  return async (upload) => {
    const document = await dispatch(sendUpload(upload));
    if (document) toast.showSuccess(t("upload.done", { reference: document.reference }));
  };
}

/** Resends interrupted uploads at launch, on reconnecting and on return to the foreground. */
export function useUploadResumption(): void {
  const isOnline = useIsOnline();
  const uploads = useAppSelector(selectPendingUploads);
  const send = useSendUpload();

  const resumeUploads = useEffectEvent(() => {
    for (const upload of uploads) if (!upload.refusal) void send(upload);
  });

  useEffect(() => {
    if (!isOnline) return;
    resumeUploads();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") resumeUploads();
    });
    return () => subscription.remove();
  }, [isOnline]);
}
