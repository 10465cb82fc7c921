import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod/v3";

import { omitKey } from "@/shared/lib/omit-key";

import { sessionEnded, sessionStarted } from "./session-slice";

const issuedKeySchema = z.object({ key: z.string(), issuedAt: z.number() });

export const idempotencyKeysSchema = z.record(z.string(), issuedKeySchema);

const initialState: z.infer<typeof idempotencyKeysSchema> = {};

export const idempotencySlice = createSlice({
  name: "idempotencyKeys",
  initialState,
  reducers: {
    keyIssued: (
      state,
      { payload }: PayloadAction<{ scope: string } & z.infer<typeof issuedKeySchema>>,
    ) => {
      state[payload.scope] = { key: payload.key, issuedAt: payload.issuedAt };
    },
    keyReleased: (state, { payload: scope }: PayloadAction<string>) => omitKey(state, scope),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.idempotencyKeys ?? initialState)
      .addCase(sessionEnded, () => initialState),
});

export const { keyIssued, keyReleased } = idempotencySlice.actions;
