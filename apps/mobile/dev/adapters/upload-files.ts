import { FILE_HEADER_BYTES, type UploadFiles } from "@/shared/adapters/upload-files";

function getCacheName(userId: string): string {
  return `uploads-${userId}`;
}

/** Keeps the files in the browser's Cache Storage, which survives a reload. */
export const previewUploadFiles: UploadFiles = {
  async inspect(uri) {
    const blob = await (await fetch(uri)).blob();
    const header = await blob.slice(0, FILE_HEADER_BYTES).arrayBuffer();
    return { sizeBytes: blob.size, header: new Uint8Array(header) };
  },

  async save(userId, fileName, sourceUri) {
    const cache = await caches.open(getCacheName(userId));
    await cache.put(`/${fileName}`, await fetch(sourceUri));
  },

  async open(userId, fileName, readFile) {
    const response = await caches.match(`/${fileName}`, { cacheName: getCacheName(userId) });
    return response ? readFile(URL.createObjectURL(await response.blob())) : null;
  },

  async remove(userId, fileName) {
    if (fileName) await (await caches.open(getCacheName(userId))).delete(`/${fileName}`);
    else await caches.delete(getCacheName(userId));
  },

  removePickerCopy: (uri) => URL.revokeObjectURL(uri),
};
