import { useCallback, useMemo } from "react";
import type { ZodType } from "zod/v3";

import { draftCleared, draftSaved } from "./drafts-slice";
import { useAppDispatch, useAppSelector } from "./hooks";

interface DraftControls<Value> {
  /** Undefined if none is saved, or if the saved one does not match the schema. */
  draft: Value | undefined;
  saveDraft: (value: Value) => void;
  clearDraft: () => void;
}

/** Unsent input that survives a restart and an expired session. `Value` must be plain JSON. */
export function useDraft<Value>(key: string, schema: ZodType<Value>): DraftControls<Value> {
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector((state) => state.drafts[key]);

  return {
    draft: useMemo(() => schema.safeParse(storedValue).data, [schema, storedValue]),
    saveDraft: useCallback(
      // The store freezes what it holds, and a form goes on mutating its own values.
      (value) => void dispatch(draftSaved({ key, value: structuredClone(value) })),
      [dispatch, key],
    ),
    clearDraft: useCallback(() => void dispatch(draftCleared(key)), [dispatch, key]),
  };
}
