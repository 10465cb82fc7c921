import axios from "axios";

import type { FileUploader } from "@/shared/adapters/file-uploader";

/** Uploads a `blob:` or `data:` URI, which is what the pickers return in a browser. */
export const previewFileUploader: FileUploader = {
  async upload({ url, headers, fileUri, mimeType, fields, onProgress, signal }) {
    const content = await (await fetch(fileUri)).blob();
    const response = await axios.postForm<string>(
      url,
      { ...fields, file: new File([content], "upload", { type: mimeType }) },
      {
        headers,
        signal,
        responseType: "text",
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
    );
    return { status: response.status, body: response.data };
  },
};
