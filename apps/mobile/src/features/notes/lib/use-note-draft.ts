import { z } from "zod/v3";

import { useDraft } from "@/shared/store/use-draft";

const draftSchema = z.string();

/** The composer's text for one account. It survives leaving the screen and a restart. */
export function useNoteDraft(accountId: string): [string, (text: string) => void] {
  const { draft = "", saveDraft, clearDraft } = useDraft(`note:${accountId}`, draftSchema);
  return [draft, (text) => (text === "" ? clearDraft() : saveDraft(text))];
}
