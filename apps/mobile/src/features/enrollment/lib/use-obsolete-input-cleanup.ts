import { removeObsoleteFormDrafts } from "@/features/forms";
import { api } from "@/shared/api/generated";
import { useResumeEffect } from "@/shared/lib/use-resume-effect";
import { draftCleared } from "@/shared/store/drafts-slice";
import { useAppDispatch } from "@/shared/store/hooks";
import type { AppThunk } from "@/shared/store/types";

import { DETAILS_DRAFT_KEY } from "./local-input";

const removeObsoleteDetails = (): AppThunk => async (dispatch, getState) => {
  if (getState().drafts[DETAILS_DRAFT_KEY] === undefined) return;
  const { data, isSuccess } = await dispatch(
    api.endpoints.getEnrollment.initiate(undefined, { forceRefetch: true, subscribe: false }),
  );
  if (isSuccess && !data.draft) dispatch(draftCleared(DETAILS_DRAFT_KEY));
};

/**
 * Removes the drafts of an enrollment or a form that was submitted or discarded on another phone.
 * No screen shows them, and sign-out would report them as unsent.
 */
export function useObsoleteInputCleanup(): void {
  const dispatch = useAppDispatch();

  useResumeEffect(() => {
    void dispatch(removeObsoleteDetails());
    void dispatch(removeObsoleteFormDrafts());
  });
}
