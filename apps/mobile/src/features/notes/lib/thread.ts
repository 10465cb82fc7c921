import type { CreateNoteApiArg, NoteRead } from "@/shared/api/generated";
import type { OutboxItem } from "@/shared/store/use-outbox";

export type UnsentNote = OutboxItem<CreateNoteApiArg>;

/** An entry keeps its `key` when it goes from unsent to sent. */
export type ThreadEntry =
  { type: "sent"; key: string; note: NoteRead } | { type: "unsent"; key: string; item: UnsentNote };

/**
 * Orders a thread oldest first, with unsent notes last. `notes` is newest first. A queued note that
 * the server already lists, because its response was lost, appears once.
 */
export function buildThread(notes: NoteRead[], unsentNotes: UnsentNote[]): ThreadEntry[] {
  const sentEntries = notes
    .map((note): ThreadEntry => ({ type: "sent", key: note.idempotencyKey ?? note.id, note }))
    .reverse();
  const sentKeys = new Set(sentEntries.map(({ key }) => key));
  const unsentEntries = unsentNotes
    .map((item): ThreadEntry => ({ type: "unsent", key: item.args["Idempotency-Key"], item }))
    .filter(({ key }) => !sentKeys.has(key));
  return [...sentEntries, ...unsentEntries];
}
