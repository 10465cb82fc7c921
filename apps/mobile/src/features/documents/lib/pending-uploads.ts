import { createSelector } from "@reduxjs/toolkit";
import { z } from "zod/v3";

import { refusalSchema } from "@/shared/api/errors";
import type { DocumentRead } from "@/shared/api/generated";
import { createIdempotencyKey } from "@/shared/api/idempotency";
import { draftCleared, draftSaved } from "@/shared/store/drafts-slice";
import type { AppThunk, RootState } from "@/shared/store/types";
import { attemptRemoved } from "@/shared/store/upload-attempts-slice";

import { buildFileName } from "./file-types";
import type { PreparedFile } from "./prepare-file";
import { awaitsReplacement } from "./queries";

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
    // On a full disk the record exists only in memory, so sending at once is all the more urgent.
    await userStorage.flush().catch(() => undefined);
    return upload;
  };

export const removeUpload =
  ({ id, userId, fileName }: PendingUpload): AppThunk =>
  async (dispatch, _getState, { adapters, userStorage }) => {
    dispatch(updatePendingUploads((uploads) => uploads.filter((upload) => upload.id !== id)));
    dispatch(attemptRemoved(id));
    try {
      await userStorage.flush();
    } catch {
      // A record that outlived its file would report a finished upload as failed.
      return;
    }
    await adapters.uploadFiles.remove(userId, fileName);
  };

export const removeAccountUploads =
  (accountId: string): AppThunk =>
  async (dispatch, getState) => {
    for (const upload of selectPendingUploads(getState())) {
      if (upload.target.accountId === accountId) await dispatch(removeUpload(upload));
    }
  };

export const refuseUpload = (id: string, refusal: PendingUpload["refusal"]): AppThunk<void> =>
  updatePendingUploads((uploads) =>
    uploads.map((upload) => (upload.id === id ? { ...upload, refusal } : upload)),
  );
