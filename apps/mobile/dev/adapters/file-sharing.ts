import type { FileSharing } from "@/shared/adapters/file-sharing";

/** Saves the file as a browser download. */
export const previewFileSharing: FileSharing = {
  async share({ fileName, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
