import { combineSlices } from "@reduxjs/toolkit";

import { baseApi } from "@/shared/api/base-api";

import { deviceSlice } from "./device-slice";
import { draftsSlice } from "./drafts-slice";
import { idempotencySlice } from "./idempotency-slice";
import { outboxSlice } from "./outbox-slice";
import { selectedAccountSlice } from "./selected-account-slice";
import { sessionSlice } from "./session-slice";
import { uploadAttemptsSlice } from "./upload-attempts-slice";

export const rootReducer = combineSlices(
  baseApi,
  deviceSlice,
  draftsSlice,
  idempotencySlice,
  outboxSlice,
  selectedAccountSlice,
  sessionSlice,
  uploadAttemptsSlice,
);
