import { Directory, File, FileMode, Paths } from "expo-file-system";

export const FILE_HEADER_BYTES = 1024;

/**
 * Keeps each user's files until they are uploaded. A picker's own copy is in a cache that the
 * system may clear. Files go by name, since iOS moves the app's directory on an update.
 */
export interface UploadFiles {
  /** Reads the size and the first `FILE_HEADER_BYTES` bytes of any local file. */
  inspect: (uri: string) => Promise<{ sizeBytes: number; header: Uint8Array }>;
  save: (userId: string, fileName: string, sourceUri: string) => Promise<void>;
  /** Null if the file is gone. */
  getUri: (userId: string, fileName: string) => Promise<string | null>;
  /** Without `fileName`, deletes all of the user's files. */
  remove: (userId: string, fileName?: string) => Promise<void>;
}

function getDirectory(userId: string): Directory {
  return new Directory(Paths.document, "uploads", userId);
}

export const deviceUploadFiles: UploadFiles = {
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
    const directory = getDirectory(userId);
    directory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(new File(directory, fileName));
  },

  getUri(userId, fileName) {
    const file = new File(getDirectory(userId), fileName);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  remove(userId, fileName) {
    const directory = getDirectory(userId);
    const entry = fileName ? new File(directory, fileName) : directory;
    if (entry.exists) entry.delete();
    return Promise.resolve();
  },
};
