import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ApiError } from "@/shared/api/errors";
import { omitKey } from "@/shared/lib/omit-key";

import { sessionEnded } from "./session-slice";

export type UploadAttempt =
  { status: "sending"; fraction: number } | { status: "failed"; error: ApiError };

const initialState: Record<string, UploadAttempt> = {};

/** The latest attempt of each unfinished upload, by id. Not persisted: a restart ends them all. */
export const uploadAttemptsSlice = createSlice({
  name: "uploadAttempts",
  initialState,
  reducers: {
    attemptChanged: (state, { payload }: PayloadAction<{ id: string; attempt: UploadAttempt }>) => {
      state[payload.id] = payload.attempt;
    },
    attemptRemoved: (state, { payload: id }: PayloadAction<string>) => omitKey(state, id),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { attemptChanged, attemptRemoved } = uploadAttemptsSlice.actions;
