import { createFakeSecureStore } from "../../../test/fakes/secure-store";
import { createEncryption } from "./encryption";

// Node's AES-GCM stands in for the Android module: it takes sealed data only as bytes, and its
// decrypted output is padded.
jest.mock("expo-crypto", () => {
  const { createCipheriv, createDecipheriv, randomBytes } = jest.requireActual("node:crypto");
  const { Buffer } = jest.requireActual("node:buffer");
  const buildKey = (bytes: Uint8Array) => ({
    bytes,
    encoded: async (encoding: string) => Buffer.from(bytes).toString(encoding),
  });

  return {
    AESEncryptionKey: {
      generate: async () => buildKey(randomBytes(32)),
      import: async (text: string, encoding: string) => buildKey(Buffer.from(text, encoding)),
    },
    AESSealedData: {
      fromCombined(bytes: Uint8Array) {
        if (typeof bytes === "string") throw new TypeError("combined must be a Uint8Array");
        return { bytes, combinedSize: bytes.length, ivSize: 12, tagSize: 16 };
      },
    },
    async aesEncryptAsync(plaintext: Uint8Array, key: { bytes: Uint8Array }) {
      const iv = randomBytes(12);
      const cipher = createCipheriv("aes-256-gcm", key.bytes, iv);
      const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      const sealed = Buffer.concat(parts);
      return {
        combined: async (encoding?: string) => (encoding ? sealed.toString(encoding) : sealed),
      };
    },
    async aesDecryptAsync({ bytes: sealed }: { bytes: Uint8Array }, key: { bytes: Uint8Array }) {
      const decipher = createDecipheriv("aes-256-gcm", key.bytes, sealed.subarray(0, 12));
      decipher.setAuthTag(sealed.subarray(-16));
      const plaintext = decipher.update(sealed.subarray(12, -16));
      return Buffer.concat([plaintext, decipher.final(), Buffer.alloc(16)]);
    },
  };
});

test("text is read back after a restart", async () => {
  const secureStore = createFakeSecureStore();
  const ciphertext = await createEncryption(secureStore).encrypt("Señor 🚗");

  expect(await createEncryption(secureStore).decrypt(ciphertext)).toBe("Señor 🚗");
});

test("bytes are read back without padding after a restart", async () => {
  const secureStore = createFakeSecureStore();
  const ciphertext = await createEncryption(secureStore).encryptBytes(Uint8Array.of(0, 255, 7));

  expect([...(await createEncryption(secureStore).decryptBytes(ciphertext))]).toEqual([0, 255, 7]);
});

test("parallel first uses share one key", async () => {
  const secureStore = createFakeSecureStore();
  const ciphertexts = await Promise.all(["a", "b"].map(createEncryption(secureStore).encrypt));

  const plaintexts = await Promise.all(ciphertexts.map(createEncryption(secureStore).decrypt));

  expect(plaintexts).toEqual(["a", "b"]);
});

test("text encrypted with another key is unreadable", async () => {
  const ciphertext = await createEncryption(createFakeSecureStore()).encrypt("note");

  expect(await createEncryption(createFakeSecureStore()).decrypt(ciphertext)).toBeNull();
});

test("a secure store failure rejects, and the next call recovers", async () => {
  const secureStore = createFakeSecureStore();
  const ciphertext = await createEncryption(secureStore).encrypt("note");
  const encryption = createEncryption(secureStore);
  jest.spyOn(secureStore, "getItem").mockRejectedValueOnce(new Error("Keychain is locked."));

  await expect(encryption.decrypt(ciphertext)).rejects.toThrow("Keychain is locked.");
  expect(await encryption.decrypt(ciphertext)).toBe("note");
});
