import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { UserData } from "./user-records";

export interface Session {
  userId: string;
  token: string;
}

interface SessionState {
  current: Session | null;
  /** Whether the server ended the last session, which the sign-in screens explain. */
  hasExpired: boolean;
}

const initialState: SessionState = { current: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<{ session: Session } & UserData>) => ({
      current: payload.session,
      hasExpired: false,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({
      current: null,
      hasExpired: payload.hasExpired,
    }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
