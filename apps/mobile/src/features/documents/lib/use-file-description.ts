import { useTranslation } from "react-i18next";

import { formatFileSize, PDF_MIME } from "./file-types";

/** Returns a function that gives a line such as "Photo · 640 KB". */
export function useFileDescription(): (mimeType: string, sizeBytes: number) => string {
  const { t } = useTranslation("documents");
  return (mimeType, sizeBytes) =>
    t(mimeType === PDF_MIME ? "file.pdf" : "file.photo", { size: formatFileSize(sizeBytes) });
}
