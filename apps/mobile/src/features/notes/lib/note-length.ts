export const MAX_NOTE_LENGTH = 1000;

/** Counts code points after trimming, as the server does. `length` would count an emoji twice. */
export function countNoteCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
