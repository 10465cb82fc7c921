import { File, UploadType } from "expo-file-system";

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  mimeType: string;
  /** The form fields that accompany the part named `file`. */
  fields: Record<string, string>;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface FileUploader {
  /** Sends a multipart POST. Resolves for any HTTP status, and rejects if no response arrives. */
  upload: (request: UploadRequest) => Promise<{ status: number; body: string }>;
}

export const deviceFileUploader: FileUploader = {
  upload: ({ url, headers, fileUri, mimeType, fields, onProgress, signal }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      headers,
      mimeType,
      signal,
      // A background session waits silently for a lost connection instead of failing.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
    }),
};
