import AsyncStorage from "@react-native-async-storage/async-storage";

import { parseJson } from "@/shared/lib/parse-json";

import { deviceChanged, type DevicePreferences, preferencesSchema } from "./device-slice";
import type { AppThunk } from "./types";

export const AGE_GATE_KEY = "ageGatePassed";
const PREFERENCES_KEY = "preferences";

export const restoreDevice = (): AppThunk => async (dispatch) => {
  const [ageGateText, preferencesText] = await Promise.all([
    AsyncStorage.getItem(AGE_GATE_KEY),
    AsyncStorage.getItem(PREFERENCES_KEY),
  ]);
  dispatch(
    deviceChanged({
      ageGatePassed: ageGateText === null ? null : ageGateText === "true",
      preferences: preferencesSchema.parse({ ...(parseJson(preferencesText) as object) }),
    }),
  );
};

export const saveAgeGateResult =
  (ageGatePassed: boolean): AppThunk =>
  async (dispatch) => {
    dispatch(deviceChanged({ ageGatePassed }));
    await AsyncStorage.setItem(AGE_GATE_KEY, String(ageGatePassed));
  };

export const savePreferences =
  (changes: Partial<DevicePreferences>): AppThunk =>
  async (dispatch, getState) => {
    const preferences = { ...getState().device.preferences, ...changes };
    dispatch(deviceChanged({ preferences }));
    await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  };
