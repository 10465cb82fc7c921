import type { Encryption } from "@/shared/adapters/encryption";

function reverseText(text: string): string {
  return [...text].reverse().join("");
}

export const fakeEncryption: Encryption = {
  encrypt: async (plaintext) => reverseText(plaintext),
  decrypt: async (ciphertext) => reverseText(ciphertext),
  encryptBytes: async (plaintext) => plaintext.slice().reverse(),
  decryptBytes: async (ciphertext) => ciphertext.slice().reverse(),
};
