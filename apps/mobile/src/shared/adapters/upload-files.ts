import { Directory, File, FileMode, Paths } from "expo-file-system";

import { deleteIfPresent } from "./delete-if-present";
import type { Encryption } from "./encryption";

export const FILE_HEADER_BYTES = 1024;

/**
 * Keeps each user's files until they are uploaded. A picker's own copy is in a cache that the
 * system may clear. Files go by name, since iOS moves the app's directory on an update.
 */
export interface UploadFiles {
  /** Reads the size and the first `FILE_HEADER_BYTES` bytes of any local file. */
  inspect: (uri: string) => Promise<{ sizeBytes: number; header: Uint8Array }>;
  /** Moves the file at `sourceUri` into the user's store. */
  save: (userId: string, fileName: string, sourceUri: string) => Promise<void>;
  /**
   * Calls `readFile` with a URI of the plaintext, which is valid until that call settles.
   * Resolves to null if the file is gone.
   */
  open: <Result>(
    userId: string,
    fileName: string,
    readFile: (uri: string) => Promise<Result>,
  ) => Promise<Result | null>;
  /** Without `fileName`, deletes all of the user's files. */
  remove: (userId: string, fileName?: string) => Promise<void>;
  /** Deletes a picker's copy. A file outside the app's cache is the user's own, and stays. */
  removePickerCopy: (uri: string) => void;
}

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, "uploads", userId);
}

/** Version 1.0.0 stored every file in this form. */
function getPlaintextFile(userId: string, fileName: string): File {
  return new File(getUserDirectory(userId), fileName);
}

function getEncryptedFile(userId: string, fileName: string): File {
  return new File(getUserDirectory(userId), `${fileName}.encrypted`);
}

function writeFile(file: File, content: Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
}

function removePickerCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
}

/** Also deletes the decrypted copies of a run that ended during an upload. */
export function createDeviceUploadFiles(encryption: Encryption): UploadFiles {
  const decryptedDirectory = new Directory(Paths.cache, "decrypted-uploads");
  deleteIfPresent(decryptedDirectory);

  // The native uploader reads only from disk.
  async function withDecryptedCopy<Result>(
    userId: string,
    fileName: string,
    readCopy: (copy: File) => Promise<Result> | Result,
  ): Promise<Result> {
    const copy = new File(decryptedDirectory, fileName);
    try {
      const ciphertext = await getEncryptedFile(userId, fileName).bytes();
      writeFile(copy, await encryption.decryptBytes(ciphertext));
      return await readCopy(copy);
    } finally {
      deleteIfPresent(copy);
    }
  }

  /** Resolves to whether the encrypted file, opened as an upload opens it, equals `source`. */
  async function saveEncrypted(userId: string, fileName: string, source: File): Promise<boolean> {
    const ciphertext = await encryption.encryptBytes(await source.bytes());
    writeFile(getEncryptedFile(userId, fileName), ciphertext);
    const digest = await withDecryptedCopy(userId, fileName, (copy) => copy.md5);
    return digest !== null && digest === source.md5;
  }

  return {
    inspect(uri) {
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      try {
        const header = handle.readBytes(Math.min(file.size, FILE_HEADER_BYTES));
        return Promise.resolve({ sizeBytes: file.size, header });
      } finally {
        handle.close();
      }
    },

    async save(userId, fileName, sourceUri) {
      const source = new File(sourceUri);
      const isEncrypted = await saveEncrypted(userId, fileName, source).catch(() => false);
      if (isEncrypted) return removePickerCopy(sourceUri);

      // Sending the document matters more than encrypting it, and a move needs no free space.
      deleteIfPresent(getEncryptedFile(userId, fileName));
      getUserDirectory(userId).create({ intermediates: true, idempotent: true });
      await source.move(getPlaintextFile(userId, fileName));
    },

    async open(userId, fileName, readFile) {
      const plaintextFile = getPlaintextFile(userId, fileName);
      if (plaintextFile.exists) return readFile(plaintextFile.uri);
      if (!getEncryptedFile(userId, fileName).exists) return null;
      return withDecryptedCopy(userId, fileName, (copy) => readFile(copy.uri));
    },

    remove(userId, fileName) {
      const entries = fileName
        ? [getPlaintextFile(userId, fileName), getEncryptedFile(userId, fileName)]
        : [getUserDirectory(userId)];
      entries.forEach(deleteIfPresent);
      return Promise.resolve();
    },

    removePickerCopy,
  };
}
