import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted } from "./session-slice";

export const selectedAccountSlice = createSlice({
  name: "selectedAccountId",
  initialState: null as string | null,
  reducers: {
    accountSelected: (_state, { payload: accountId }: PayloadAction<string>) => accountId,
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.selectedAccountId ?? null)
      .addCase(sessionEnded, () => null),
});

export const { accountSelected } = selectedAccountSlice.actions;
