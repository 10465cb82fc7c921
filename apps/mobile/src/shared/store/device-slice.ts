import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod/v3";

import { LANGUAGES } from "@/shared/i18n/language";

export const preferencesSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  language: z.enum(["system", ...LANGUAGES]).catch("system"),
  isAppLockEnabled: z.boolean().catch(false),
});

export type DevicePreferences = z.infer<typeof preferencesSchema>;

/** What belongs to the phone and outlasts a sign-out. */
interface DeviceState {
  /** Null until the age gate has run. */
  ageGatePassed: boolean | null;
  preferences: DevicePreferences;
  isOnline: boolean;
}

const initialState: DeviceState = {
  ageGatePassed: null,
  preferences: preferencesSchema.parse({}),
  isOnline: true,
};

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { deviceChanged } = deviceSlice.actions;
