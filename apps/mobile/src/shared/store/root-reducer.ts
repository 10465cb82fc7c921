import { combineSlices } from "@reduxjs/toolkit";

import { api } from "@/shared/api/generated";

import { deviceSlice } from "./device-slice";
import { draftsSlice } from "./drafts-slice";
import { idempotencySlice } from "./idempotency-slice";
import { outboxSlice } from "./outbox-slice";
import { selectedAccountSlice } from "./selected-account-slice";
import { sessionSlice } from "./session-slice";
import { uploadAttemptsSlice } from "./upload-attempts-slice";

export const rootReducer = combineSlices(
  api,
  deviceSlice,
  draftsSlice,
  idempotencySlice,
  outboxSlice,
  selectedAccountSlice,
  sessionSlice,
  uploadAttemptsSlice,
);
