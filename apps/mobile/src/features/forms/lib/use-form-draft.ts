import { useEffect, useEffectEvent, useRef } from "react";

import { api } from "@/shared/api/generated";
import { useDraft } from "@/shared/store/use-draft";
import { useOutbox } from "@/shared/store/use-outbox";

import type { Answers } from "./answers";
import { answersSchema, buildDraftKey } from "./stored-drafts";

const SYNC_DELAY_MS = 1500;

interface FormDraft {
  /** Only the answers that the client changed, so that the others follow the profile. */
  draft: Answers | undefined;
  saveAnswer: (key: string, answer: Answers[string]) => void;
  discardDraft: () => void;
}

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
