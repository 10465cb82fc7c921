import { useEffect, useEffectEvent, useRef } from "react";
import { z } from "zod";

import { api } from "@/shared/api/generated";
import { draftCleared } from "@/shared/store/drafts-slice";
import { itemRemoved } from "@/shared/store/outbox-slice";
import type { AppThunk } from "@/shared/store/types";
import { useDraft } from "@/shared/store/use-draft";
import { useOutbox } from "@/shared/store/use-outbox";

import type { Answers } from "./answers";

const SYNC_DELAY_MS = 1500;
const answersSchema = z.record(z.string(), z.union([z.string(), z.boolean()]));

interface FormDraft {
  /** Only the answers that the client changed, so that the others follow the profile. */
  draft: Answers | undefined;
  saveAnswer: (key: string, answer: Answers[string]) => void;
  discardDraft: () => void;
}

function buildDraftKey(accountId: string, formId: string): string {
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

export function useLocalDraft(
  accountId: string,
  formId: string,
): ReturnType<typeof useDraft<Answers>> {
  return useDraft(buildDraftKey(accountId, formId), answersSchema);
}

/** Saves each change on the device at once, and queues it for the server when typing pauses. */
export function useFormDraft(accountId: string, formId: string): FormDraft {
  const { draft, saveDraft, clearDraft } = useLocalDraft(accountId, formId);
  const outbox = useOutbox(api.endpoints.saveFormDraft);
  const latestDraftRef = useRef(draft);
  const isSyncDueRef = useRef(false);
  const replaceKey = buildDraftKey(accountId, formId);

  const syncDraft = useEffectEvent(() => {
    if (!isSyncDueRef.current) return;
    isSyncDueRef.current = false;
    const formAnswers = { accountId, answers: latestDraftRef.current ?? {} };
    outbox.enqueue({ formId, formAnswers }, { replaceKey });
  });

  useEffect(() => {
    const timer = setTimeout(() => syncDraft(), SYNC_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => syncDraft(), []);

  return {
    draft,
    saveAnswer(key, answer) {
      latestDraftRef.current = { ...latestDraftRef.current, [key]: answer };
      isSyncDueRef.current = true;
      saveDraft(latestDraftRef.current);
    },
    discardDraft() {
      isSyncDueRef.current = false;
      clearDraft();
      for (const item of outbox.items) if (item.replaceKey === replaceKey) outbox.remove(item.id);
    },
  };
}
