import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod/v3";

import { type Refusal, refusalSchema } from "@/shared/api/errors";

import { sessionEnded, sessionStarted } from "./session-slice";

const outboxItemSchema = z.object({
  id: z.string(),
  endpointName: z.string(),
  args: z.unknown(),
  createdAt: z.string(),
  replaceKey: z.string().optional(),
  /** Set once the server has refused the item, which then waits for the client to edit it. */
  refusal: refusalSchema.optional(),
});

export const outboxSchema = z.array(outboxItemSchema);

export type StoredOutboxItem = z.infer<typeof outboxItemSchema>;

const initialState: StoredOutboxItem[] = [];

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    itemQueued: (items, { payload: item }: PayloadAction<StoredOutboxItem>) => [
      ...items.filter(({ replaceKey }) => !replaceKey || replaceKey !== item.replaceKey),
      item,
    ],
    itemRefused: (items, { payload }: PayloadAction<{ id: string; refusal: Refusal }>) => {
      const item = items.find(({ id }) => id === payload.id);
      if (item) item.refusal = payload.refusal;
    },
    itemRemoved: (items, { payload: removedId }: PayloadAction<string>) =>
      items.filter(({ id }) => id !== removedId),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.outbox ?? initialState)
      .addCase(sessionEnded, () => initialState),
});

export const { itemQueued, itemRefused, itemRemoved } = outboxSlice.actions;
