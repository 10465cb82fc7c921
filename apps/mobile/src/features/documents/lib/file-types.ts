export const PDF_MIME = "application/pdf";
const HEIC_MIME = "image/heic";

const FILE_TYPES = [
  { mimeType: "image/jpeg", extension: "jpg", signature: /^\xff\xd8\xff/ },
  { mimeType: "image/png", extension: "png", signature: /^\x89PNG/ },
  { mimeType: HEIC_MIME, extension: "heic", signature: /^[^]{4}ftyp(hei|hev|mif1|msf1)/ },
  { mimeType: PDF_MIME, extension: "pdf", signature: /%PDF-/ },
];

/** Returns the type that the first bytes of a file show, if it is one that the server takes. */
export function detectMimeType(header: Uint8Array): string | undefined {
  const headerText = String.fromCharCode(...header);
  return FILE_TYPES.find(({ signature }) => signature.test(headerText))?.mimeType;
}

/** A prepared file is still HEIC only if the phone could not decode it. */
export function canShowAsImage(mimeType: string): boolean {
  return mimeType !== PDF_MIME && mimeType !== HEIC_MIME;
}

export function buildFileName(baseName: string, mimeType: string): string {
  const fileType = FILE_TYPES.find((candidate) => candidate.mimeType === mimeType);
  return fileType ? `${baseName}.${fileType.extension}` : baseName;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1024));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
