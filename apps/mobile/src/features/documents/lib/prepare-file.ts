import type { Adapters } from "@/shared/adapters/adapters";

import { detectMimeType, PDF_MIME } from "./file-types";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
// A letter-size page stays above 200 dots per inch.
const MAX_PHOTO_SIDE = 2400;

export interface PreparedFile {
  uri: string;
  mimeType: string;
  sizeBytes: number;
}

export type FileProblem = "tooLarge" | "unsupported" | "unreadable" | "notSaved";

/** Resizes a photo, then checks what would be sent against the server's limits. */
export async function prepareFile(
  pickedUri: string,
  { filePicker, uploadFiles }: Pick<Adapters, "filePicker" | "uploadFiles">,
): Promise<{ file: PreparedFile } | { problem: FileProblem }> {
  async function inspectFile(uri: string) {
    const { sizeBytes, header } = await uploadFiles.inspect(uri);
    return { uri, sizeBytes, mimeType: detectMimeType(header) };
  }

  const original = await inspectFile(pickedUri);
  // JPEG would blur the text of a screenshot and turn transparent areas black.
  const isSmallPng = original.mimeType === "image/png" && original.sizeBytes <= MAX_FILE_BYTES;
  const { uri, sizeBytes, mimeType } =
    original.mimeType === PDF_MIME || isSmallPng
      ? original
      : // Older Android versions cannot decode HEIC, which the server takes as it is.
        await filePicker.resizePhoto(pickedUri, MAX_PHOTO_SIDE).then(inspectFile, () => original);

  if (uri !== pickedUri) uploadFiles.removePickerCopy(pickedUri);

  if (sizeBytes > MAX_FILE_BYTES) return { problem: "tooLarge" };
  return mimeType ? { file: { uri, sizeBytes, mimeType } } : { problem: "unsupported" };
}
