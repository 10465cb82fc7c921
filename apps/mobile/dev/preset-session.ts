import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";

import type { SecureStore } from "@/shared/adapters/secure-store";
import { AGE_GATE_KEY } from "@/shared/store/device-thunks";
import { storeSession } from "@/shared/store/session-storage";

import { devConfig, readPreviewSetting } from "./settings";

const APPLIED_TOKEN_KEY = "dev.appliedSessionToken";

/**
 * Starts the preview signed in with `dev.sessionToken`, past the age gate. A token is applied once,
 * so a later reload finds the app as it was left, signed out or offline included.
 */
export async function signInWithPresetToken(secureStore: SecureStore): Promise<void> {
  const token = readPreviewSetting("sessionToken");
  if (token === null || token === localStorage.getItem(APPLIED_TOKEN_KEY)) return;

  const { data: user } = await axios.get<{ id: string }>(`${devConfig.apiUrl}/me`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await storeSession(secureStore, { token, userId: user.id });
  await AsyncStorage.setItem(AGE_GATE_KEY, "true");
  localStorage.setItem(APPLIED_TOKEN_KEY, token);
}
