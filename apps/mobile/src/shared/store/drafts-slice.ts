import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod/v3";

import { omitKey } from "@/shared/lib/omit-key";

import { sessionEnded, sessionStarted } from "./session-slice";

export const draftsSchema = z.record(z.string(), z.unknown());

const initialState: z.infer<typeof draftsSchema> = {};

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftSaved: (state, { payload }: PayloadAction<{ key: string; value: unknown }>) => ({
      ...state,
      [payload.key]: payload.value,
    }),
    draftCleared: (state, { payload: key }: PayloadAction<string>) => omitKey(state, key),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.drafts ?? initialState)
      .addCase(sessionEnded, () => initialState),
});

export const { draftSaved, draftCleared } = draftsSlice.actions;
