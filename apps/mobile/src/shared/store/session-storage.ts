import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SecureStore } from "@/shared/adapters/secure-store";

import type { Session } from "./session-slice";

const TOKEN_KEY = "sessionToken";
// The iOS keychain outlives an uninstall and app storage does not, so a token without this entry
// was left by an earlier install.
const USER_ID_KEY = "sessionUserId";

export async function readStoredSession(secureStore: SecureStore): Promise<Session | null> {
  const [token, userId] = await Promise.all([
    secureStore.getItem(TOKEN_KEY),
    AsyncStorage.getItem(USER_ID_KEY),
  ]);
  if (token === null) return null;
  if (userId !== null) return { token, userId };

  await secureStore.deleteItem(TOKEN_KEY);
  return null;
}

export async function storeSession(secureStore: SecureStore, session: Session): Promise<void> {
  await secureStore.setItem(TOKEN_KEY, session.token);
  await AsyncStorage.setItem(USER_ID_KEY, session.userId);
}

export async function deleteStoredSession(secureStore: SecureStore): Promise<void> {
  await Promise.all([secureStore.deleteItem(TOKEN_KEY), AsyncStorage.removeItem(USER_ID_KEY)]);
}
