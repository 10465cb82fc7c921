import { Directory, File, Paths } from "expo-file-system";

import { fakeEncryption } from "../../../test/fakes/encryption";
import type { Encryption } from "./encryption";
import { createDeviceUploadFiles, type UploadFiles } from "./upload-files";

const CONTENT = "%PDF-1.7 court order";

function writeFile(directory: Directory, path: string): File {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(CONTENT);
  return file;
}

function listContents(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listContents(entry) : entry.textSync()));
}

function listAllContents(): string[] {
  return [Paths.document, Paths.cache].flatMap(listContents);
}

async function savePickedFile(overrides: Partial<Encryption> = {}): Promise<UploadFiles> {
  const uploadFiles = createDeviceUploadFiles({ ...fakeEncryption, ...overrides });
  await uploadFiles.save("user-1", "order.pdf", writeFile(Paths.cache, "picked.pdf").uri);
  return uploadFiles;
}

function readSavedFile(uploadFiles: UploadFiles): Promise<string | null> {
  return uploadFiles.open("user-1", "order.pdf", (uri) => new File(uri).text());
}

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  // Expo's mock derives the digest from the URI instead of the content.
  jest.spyOn(File.prototype, "md5", "get").mockImplementation(function (this: File) {
    return this.textSync();
  });
});

test("a saved file has no plaintext copy on disk", async () => {
  await savePickedFile();

  expect(listAllContents()).toEqual([expect.not.stringContaining("court order")]);
});

test("a saved file opens unchanged after a restart", async () => {
  await savePickedFile();

  expect(await readSavedFile(createDeviceUploadFiles(fakeEncryption))).toBe(CONTENT);
});

test("a plaintext file of version 1.0.0 opens unchanged", async () => {
  writeFile(Paths.document, "uploads/user-1/order.pdf");

  expect(await readSavedFile(createDeviceUploadFiles(fakeEncryption))).toBe(CONTENT);
});

test("a file that cannot be encrypted is still saved", async () => {
  const uploadFiles = await savePickedFile({
    encryptBytes: () => Promise.reject(new Error("Out of memory")),
  });

  expect(await readSavedFile(uploadFiles)).toBe(CONTENT);
});

test("a file that decrypts to other bytes is still saved unchanged", async () => {
  const uploadFiles = await savePickedFile({ decryptBytes: async () => new Uint8Array(3) });

  expect(await readSavedFile(uploadFiles)).toBe(CONTENT);
});

test("a failed decryption keeps the file for the next attempt", async () => {
  const decryptBytes = jest.fn(fakeEncryption.decryptBytes);
  const uploadFiles = await savePickedFile({ decryptBytes });
  decryptBytes.mockRejectedValueOnce(new Error("Keychain is locked"));

  await expect(readSavedFile(uploadFiles)).rejects.toThrow("Keychain is locked");

  expect(await readSavedFile(uploadFiles)).toBe(CONTENT);
});

test("the decrypted copy is deleted after a failed upload", async () => {
  const uploadFiles = await savePickedFile();

  const upload = uploadFiles.open("user-1", "order.pdf", () => Promise.reject(new Error("Reset")));

  await expect(upload).rejects.toThrow("Reset");
  expect(listAllContents()).not.toContain(CONTENT);
});

test("a launch deletes the decrypted copy of an interrupted upload", async () => {
  const uploadFiles = await savePickedFile();
  await new Promise((resolve) => {
    void uploadFiles.open("user-1", "order.pdf", (uri) => new Promise(() => resolve(uri)));
  });

  createDeviceUploadFiles(fakeEncryption);

  expect(listAllContents()).not.toContain(CONTENT);
});

test("a removed file opens as null", async () => {
  const uploadFiles = await savePickedFile();

  await uploadFiles.remove("user-1", "order.pdf");

  expect(await readSavedFile(uploadFiles)).toBeNull();
});

test("a picked file outside the app's cache is not deleted", () => {
  const file = writeFile(Paths.document, "original.pdf");

  createDeviceUploadFiles(fakeEncryption).removePickerCopy(file.uri);

  expect(file.exists).toBe(true);
});
