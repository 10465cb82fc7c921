import { useTranslation } from "react-i18next";

import { useToast } from "@/shared/components";
import { useAppDispatch, useAppSelector } from "@/shared/store/hooks";

import { type PendingUpload, selectPendingUploads } from "./pending-uploads";
import { sendUpload } from "./send-upload";

export function usePendingUploads(accountId: string): PendingUpload[] {
  return useAppSelector(selectPendingUploads).filter(
    ({ target }) => target.accountId === accountId,
  );
}

/**
 * Returns a function that sends an upload and shows the outcome, on whichever screen is open by
 * then. With `isAutomatic`, a failure that will be retried is not shown.
 */
export function useSendUpload({ isAutomatic = false } = {}): (
  upload: PendingUpload,
) => Promise<void> {
  const { t } = useTranslation("documents");
  const dispatch = useAppDispatch();
  const toast = useToast();

  return async (upload) => {
    const outcome = await dispatch(sendUpload(upload));
    if (outcome.status === "sent") {
      toast.showSuccess(t("upload.done", { reference: outcome.document.reference }));
    } else if (outcome.status === "refused" || (outcome.status === "failed" && !isAutomatic)) {
      toast.showError(t("upload.notSent", { title: upload.target.title }));
    }
  };
}
