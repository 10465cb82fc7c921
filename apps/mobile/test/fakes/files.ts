import type { FilePicker } from "@/shared/adapters/file-picker";
import type { UploadFiles } from "@/shared/adapters/upload-files";

export interface FakeFile {
  sizeBytes: number;
  /** The first bytes, one per character. */
  header: string;
}

const RESIZED_PHOTO: FakeFile = { sizeBytes: 655_360, header: "\xff\xd8\xff\xe0" };

/** A picker and a file store over one in-memory disk, whose keys are URIs. */
export function createFakeFileAdapters() {
  const disk = new Map<string, FakeFile>();
  const getSavedUri = (userId: string, fileName = "") => `file:///uploads/${userId}/${fileName}`;

  function readFile(uri: string): FakeFile {
    const file = disk.get(uri);
    if (!file) throw new Error(`No file at ${uri}`);
    return file;
  }

  const filePicker: jest.Mocked<FilePicker> = {
    pick: jest.fn().mockResolvedValue({ status: "canceled" }),
    recoverPick: jest.fn().mockResolvedValue({ status: "canceled" }),
    resizePhoto: jest.fn(async (uri, _maxSide) => {
      disk.set(`${uri}.resized`, RESIZED_PHOTO);
      return `${uri}.resized`;
    }),
  };

  const uploadFiles: UploadFiles = {
    async inspect(uri) {
      const { sizeBytes, header } = readFile(uri);
      return { sizeBytes, header: Uint8Array.from(header, (byte) => byte.charCodeAt(0)) };
    },
    async save(userId, fileName, sourceUri) {
      disk.set(getSavedUri(userId, fileName), readFile(sourceUri));
      disk.delete(sourceUri);
    },
    async open(userId, fileName, onOpen) {
      const uri = getSavedUri(userId, fileName);
      return disk.has(uri) ? onOpen(uri) : null;
    },
    removePickerCopy: (uri) => void disk.delete(uri),
    async remove(userId, fileName) {
      for (const uri of disk.keys()) {
        if (uri.startsWith(getSavedUri(userId, fileName))) disk.delete(uri);
      }
    },
  };

  return { filePicker, uploadFiles: { ...uploadFiles, disk } };
}
