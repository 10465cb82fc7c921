import { z } from "zod/v3";

import { getErrorCode } from "@/shared/api/errors";
import { api, type FormRead } from "@/shared/api/generated";
import { draftCleared } from "@/shared/store/drafts-slice";
import { itemRemoved } from "@/shared/store/outbox-slice";
import type { AppThunk } from "@/shared/store/types";

const DRAFT_KEY_PATTERN = /^form:([^:]+):([^:]+)$/;

export const answersSchema = z.record(z.string(), z.union([z.string(), z.boolean()]));

export function buildDraftKey(accountId: string, formId: string): string {
  return `form:${accountId}:${formId}`;
}

/** Removes the account's drafts from the phone. With `isSyncKept`, a queued one is still sent. */
export const clearFormDrafts =
  (accountId: string, { isSyncKept }: { isSyncKept: boolean }): AppThunk<void> =>
  (dispatch, getState) => {
    const { drafts, outbox } = getState();
    const keyPrefix = buildDraftKey(accountId, "");
    for (const key of Object.keys(drafts)) {
      if (key.startsWith(keyPrefix)) dispatch(draftCleared(key));
    }
    for (const { id, refusal, replaceKey } of outbox) {
      if (replaceKey?.startsWith(keyPrefix) && (refusal || !isSyncKept)) dispatch(itemRemoved(id));
    }
  };

/** Whether `form` is gone or final, or already has every answer of `draft`. */
function isObsolete(draft: unknown, form: FormRead | undefined): boolean {
  if (!form?.isEditable) return true;
  const answers = answersSchema.safeParse(draft).data ?? {};
  return Object.entries(answers).every(([key, answer]) => form.answers[key] === answer);
}

const removeDraftIfObsolete =
  (accountId: string, formId: string): AppThunk =>
  async (dispatch, getState) => {
    const { data, error, isSuccess } = await dispatch(
      api.endpoints.listForms.initiate({ accountId }, { forceRefetch: true, subscribe: false }),
    );
    const isAccountRemoved = getErrorCode(error) === "not_found";
    if (!isSuccess && !isAccountRemoved) return;

    const key = buildDraftKey(accountId, formId);
    const form = isSuccess ? data.items.find(({ id }) => id === formId) : undefined;
    if (isObsolete(getState().drafts[key], form)) dispatch(draftCleared(key));
  };

/** Compares each form draft on the phone with the server's forms. */
export const removeObsoleteFormDrafts = (): AppThunk => async (dispatch, getState) => {
  for (const key of Object.keys(getState().drafts)) {
    const [, accountId, formId] = DRAFT_KEY_PATTERN.exec(key) ?? [];
    if (accountId && formId) await dispatch(removeDraftIfObsolete(accountId, formId));
  }
};
