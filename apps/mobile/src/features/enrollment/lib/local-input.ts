import { removeAccountUploads } from "@/features/documents";
import { clearFormDrafts } from "@/features/forms";
import { draftCleared } from "@/shared/store/drafts-slice";
import { itemRemoved } from "@/shared/store/outbox-slice";
import type { AppThunk } from "@/shared/store/types";

export const DETAILS_DRAFT_KEY = "enrollment-details";
export const PROGRESS_REPLACE_KEY = "enrollment";

/** Removes what the wizard kept on the phone, which sign-out would report as unsent. */
export const clearEnrollmentInput =
  (accountId: string, outcome: "submitted" | "discarded"): AppThunk =>
  async (dispatch, getState) => {
    dispatch(draftCleared(DETAILS_DRAFT_KEY));
    for (const { id, replaceKey } of getState().outbox) {
      if (replaceKey === PROGRESS_REPLACE_KEY) dispatch(itemRemoved(id));
    }
    // A submitted account still accepts the optional forms and documents that are on their way.
    dispatch(clearFormDrafts(accountId, { isSyncKept: outcome === "submitted" }));
    if (outcome === "discarded") await dispatch(removeAccountUploads(accountId));
  };
