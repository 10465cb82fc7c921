import { type ApiError, type ApiResult, isFinalRefusal } from "@/shared/api/errors";
import { uploadFile } from "@/shared/api/file-transfer";
import { api, type DocumentRead } from "@/shared/api/generated";
import type { AppThunk } from "@/shared/store/types";
import { attemptChanged } from "@/shared/store/upload-attempts-slice";

import { type PendingUpload, refuseUpload, removeUpload } from "./pending-uploads";
import { addDocumentToCache } from "./queries";

/** After "failed", another attempt may succeed. After "refused", none can. */
export type UploadOutcome =
  { status: "sent"; document: DocumentRead } | { status: "failed" | "refused" | "skipped" };

/** Resolves to null if the file is gone, and to an "unexpected" error if it cannot be read. */
const postFile =
  (
    { id, userId, fileName, mimeType, target: { accountId, docType, replacesId } }: PendingUpload,
    onProgress: (fraction: number) => void,
  ): AppThunk<Promise<ApiResult<DocumentRead> | null>> =>
  async (dispatch, _getState, { adapters }) => {
    const fields = { accountId, docType, ...(replacesId && { replacesId }) };
    const request = { path: "/documents", idempotencyKey: id, mimeType, fields, onProgress };
    try {
      return await adapters.uploadFiles.open(userId, fileName, (fileUri) =>
        dispatch(uploadFile<DocumentRead>({ ...request, fileUri })),
      );
    } catch {
      return { error: { kind: "unexpected" } };
    }
  };

/** False unless the server confirms that the account was discarded or unlinked. */
const isAccountRemoved =
  (accountId: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const { data, isSuccess } = await dispatch(
      api.endpoints.listAccounts.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    return isSuccess && data.items.every(({ id }) => id !== accountId);
  };

const recordFailure =
  (upload: PendingUpload, error: ApiError): AppThunk<Promise<UploadOutcome>> =>
  async (dispatch) => {
    dispatch(attemptChanged({ id: upload.id, attempt: { status: "failed", error } }));
    if (!isFinalRefusal(error)) return { status: "failed" };

    dispatch(refuseUpload(upload.id, error));
    // No screen could show an upload to a removed account.
    if (error.code === "not_found" && (await dispatch(isAccountRemoved(upload.target.accountId)))) {
      await dispatch(removeUpload(upload));
    }
    return { status: "refused" };
  };

/** Makes one attempt, unless one is under way. */
export const sendUpload =
  (upload: PendingUpload): AppThunk<Promise<UploadOutcome>> =>
  async (dispatch, getState) => {
    const { id, userId, target } = upload;
    if (getState().uploadAttempts[id]?.status === "sending") return { status: "skipped" };
    const hasSameUser = (): boolean => getState().session.current?.userId === userId;
    const reportProgress = (fraction: number): void => {
      if (hasSameUser()) dispatch(attemptChanged({ id, attempt: { status: "sending", fraction } }));
    };

    reportProgress(0);
    const result = await dispatch(postFile(upload, reportProgress));
    if (!hasSameUser()) return { status: "skipped" };
    if (result === null) {
      dispatch(refuseUpload(id, "fileMissing"));
      return { status: "refused" };
    }
    if (result.error) return dispatch(recordFailure(upload, result.error));

    dispatch(addDocumentToCache(result.data, target.replacesId));
    await dispatch(removeUpload(upload));
    return { status: "sent", document: result.data };
  };
