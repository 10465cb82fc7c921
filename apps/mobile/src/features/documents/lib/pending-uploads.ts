import { createSelector } from "@reduxjs/toolkit";
import { z } from "zod";

import { type ApiResult, getErrorCode, isFinalRefusal, refusalSchema } from "@/shared/api/errors";
import { uploadFile } from "@/shared/api/file-transfer";
import type { DocumentRead } from "@/shared/api/generated";
import { createIdempotencyKey } from "@/shared/api/idempotency";
import { draftCleared, draftSaved } from "@/shared/store/drafts-slice";
import type { AppThunk, RootState } from "@/shared/store/types";
import { attemptChanged, attemptRemoved } from "@/shared/store/upload-attempts-slice";

import { buildFileName } from "./file-types";
import type { PreparedFile } from "./prepare-file";
import { addDocumentToCache, awaitsReplacement } from "./queries";

const DRAFT_KEY = "documents:uploads";

export const uploadTargetSchema = z.object({
  accountId: z.string(),
  docType: z.string(),
  title: z.string(),
  replacesId: z.string().optional(),
});

const pendingUploadSchema = z.object({
  /** Also the idempotency key, so that every attempt names the same document. */
  id: z.string(),
  userId: z.string(),
  target: uploadTargetSchema,
  fileName: z.string(),
  mimeType: z.string(),
  /** Set once sending this file again could not succeed. */
  refusal: z.union([refusalSchema, z.literal("fileMissing")]).optional(),
});

export type UploadTarget = z.infer<typeof uploadTargetSchema>;
export type PendingUpload = z.infer<typeof pendingUploadSchema>;

/** The target that replaces `document` if it was rejected, or else adds a page to it. */
export function buildFollowUpTarget(document: DocumentRead): UploadTarget {
  const { id, accountId, docType, title } = document;
  return { accountId, docType, title, ...(awaitsReplacement(document) && { replacesId: id }) };
}

export const selectPendingUploads = createSelector(
  (state: RootState) => state.drafts[DRAFT_KEY],
  (draft) => z.array(pendingUploadSchema).safeParse(draft).data ?? [],
);

const updatePendingUploads =
  (update: (uploads: PendingUpload[]) => PendingUpload[]): AppThunk<void> =>
  (dispatch, getState) => {
    const value = update(selectPendingUploads(getState()));
    dispatch(value.length > 0 ? draftSaved({ key: DRAFT_KEY, value }) : draftCleared(DRAFT_KEY));
  };

/** Puts the file and its record on disk, where they stay until the server confirms the upload. */
export const queueUpload =
  (target: UploadTarget, { uri, mimeType }: PreparedFile): AppThunk<Promise<PendingUpload>> =>
  async (dispatch, getState, { adapters, userStorage }) => {
    const userId = getState().session.current?.userId;
    if (!userId) throw new Error("queueUpload requires a session");
    const id = createIdempotencyKey();
    const upload = { id, userId, target, mimeType, fileName: buildFileName(id, mimeType) };
    await adapters.uploadFiles.save(userId, upload.fileName, uri);
    dispatch(updatePendingUploads((uploads) => [...uploads, upload]));
    await userStorage.flush();
    return upload;
  };

export const removeUpload =
  ({ id, userId, fileName }: PendingUpload): AppThunk =>
  async (dispatch, _getState, { adapters, userStorage }) => {
    dispatch(updatePendingUploads((uploads) => uploads.filter((upload) => upload.id !== id)));
    dispatch(attemptRemoved(id));
    // A record that outlived its file would report a finished upload as failed.
    await userStorage.flush();
    await adapters.uploadFiles.remove(userId, fileName);
  };

export const removeAccountUploads =
  (accountId: string): AppThunk =>
  async (dispatch, getState) => {
    for (const upload of selectPendingUploads(getState())) {
      if (upload.target.accountId === accountId) await dispatch(removeUpload(upload));
    }
  };

const refuseUpload = (id: string, refusal: PendingUpload["refusal"]): AppThunk<void> =>
  updatePendingUploads((uploads) =>
    uploads.map((upload) => (upload.id === id ? { ...upload, refusal } : upload)),
  );

function postFile(
  { id, mimeType, target: { accountId, docType, replacesId } }: PendingUpload,
  fileUri: string,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ApiResult<DocumentRead>>> {
  const fields = { accountId, docType, ...(replacesId && { replacesId }) };
  return uploadFile({
    path: "/documents",
    idempotencyKey: id,
    fileUri,
    mimeType,
    fields,
    onProgress,
  });
}

/** Makes one attempt, unless one is under way. Resolves to the document if it succeeded. */
export const sendUpload =
  (upload: PendingUpload): AppThunk<Promise<DocumentRead | undefined>> =>
  async (dispatch, getState, { adapters }) => {
    const { id, userId, fileName, target } = upload;
    if (getState().uploadAttempts[id]?.status === "sending") return undefined;
    const hasSameUser = () => getState().session.current?.userId === userId;
    const reportProgress = (fraction: number) => {
      if (hasSameUser()) dispatch(attemptChanged({ id, attempt: { status: "sending", fraction } }));
    };

    reportProgress(0);
    const fileUri = await adapters.uploadFiles.getUri(userId, fileName);
    if (fileUri === null) {
      dispatch(refuseUpload(id, "fileMissing"));
      return undefined;
    }
    const { data, error } = await dispatch(postFile(upload, fileUri, reportProgress));
    if (!hasSameUser()) return undefined;

    if (getErrorCode(error) === "not_found") {
      // The account was discarded or unlinked, so no screen could show this upload again.
      await dispatch(removeUpload(upload));
      return undefined;
    }
    if (error) {
      dispatch(attemptChanged({ id, attempt: { status: "failed", error } }));
      if (isFinalRefusal(error)) dispatch(refuseUpload(id, error));
      return undefined;
    }
    dispatch(addDocumentToCache(data, target.replacesId));
    await dispatch(removeUpload(upload));
    return data;
  };
