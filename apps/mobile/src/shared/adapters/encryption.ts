import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import type { SecureStore } from "./secure-store";

export interface Encryption {
  encrypt: (plaintext: string) => Promise<string>;
  /** Resolves to null if `ciphertext` was altered or was encrypted with another key. */
  decrypt: (ciphertext: string) => Promise<string | null>;
  encryptBytes: (plaintext: Uint8Array) => Promise<Uint8Array>;
  /** Rejects if `ciphertext` cannot be decrypted. */
  decryptBytes: (ciphertext: Uint8Array) => Promise<Uint8Array>;
}

const KEY_NAME = "storageKey";

function decodeBase64(text: string): Uint8Array {
  const binaryText = atob(text);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

async function decryptWithKey(ciphertext: Uint8Array, key: AESEncryptionKey): Promise<Uint8Array> {
  const sealedData = AESSealedData.fromCombined(ciphertext);
  const bytes = await aesDecryptAsync(sealedData, key);
  // Android returns its whole output buffer, which can be longer than the plaintext.
  return bytes.subarray(0, sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize);
}

async function loadOrCreateKey(secureStore: SecureStore): Promise<AESEncryptionKey> {
  const encodedKey = await secureStore.getItem(KEY_NAME);
  if (encodedKey !== null) return AESEncryptionKey.import(encodedKey, "hex");

  const key = await AESEncryptionKey.generate();
  await secureStore.setItem(KEY_NAME, await key.encoded("hex"));
  return key;
}

/** AES-256-GCM with a key that is created on first use and kept in `secureStore`. */
export function createEncryption(secureStore: SecureStore): Encryption {
  let keyPromise: Promise<AESEncryptionKey> | undefined;

  function getKey(): Promise<AESEncryptionKey> {
    keyPromise ??= loadOrCreateKey(secureStore).catch((error: unknown) => {
      keyPromise = undefined;
      throw error;
    });
    return keyPromise;
  }

  return {
    async encrypt(plaintext) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), await getKey());
      return sealedData.combined("base64");
    },

    async decrypt(ciphertext) {
      // An unavailable key must reject. Reporting it as unreadable data would lose that data.
      const key = await getKey();
      try {
        // `fromCombined` is typed to take base64 text, but on Android it takes only bytes.
        return new TextDecoder().decode(await decryptWithKey(decodeBase64(ciphertext), key));
      } catch {
        return null;
      }
    },

    encryptBytes: async (plaintext) =>
      (await aesEncryptAsync(plaintext, await getKey())).combined(),

    decryptBytes: async (ciphertext) => decryptWithKey(ciphertext, await getKey()),
  };
}
