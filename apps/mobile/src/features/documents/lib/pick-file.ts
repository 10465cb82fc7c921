import type { FileSource, PickResult } from "@/shared/adapters/file-picker";
import { draftCleared, draftSaved } from "@/shared/store/drafts-slice";
import type { AppThunk, RootState } from "@/shared/store/types";

import { type UploadTarget, uploadTargetSchema } from "./pending-uploads";

const DRAFT_KEY = "documents:open-picker";

/** Records `target` first, because Android may end the app while the camera is open. */
export const pickFile =
  (target: UploadTarget, source: FileSource): AppThunk<Promise<PickResult>> =>
  async (dispatch, _getState, { adapters, userStorage }) => {
    dispatch(draftSaved({ key: DRAFT_KEY, value: target }));
    try {
      await userStorage.flush();
      return await adapters.filePicker.pick(source);
    } finally {
      dispatch(draftCleared(DRAFT_KEY));
    }
  };

export function selectInterruptedTarget(state: RootState): UploadTarget | undefined {
  return uploadTargetSchema.safeParse(state.drafts[DRAFT_KEY]).data;
}

/** Returns, once, the target of a picker that was open for `accountId` when the app last ended. */
export const takeInterruptedTarget =
  (accountId: string): AppThunk<UploadTarget | undefined> =>
  (dispatch, getState) => {
    const target = selectInterruptedTarget(getState());
    if (target?.accountId !== accountId) return undefined;
    dispatch(draftCleared(DRAFT_KEY));
    return target;
  };
