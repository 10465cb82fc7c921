import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { showSystemScreen } from "@/shared/lib/system-screens";

import { deleteIfPresent } from "./delete-if-present";

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface FileSharing {
  /** Opens the share sheet, and resolves when it closes. */
  share: (file: SharedFile) => Promise<void>;
}

// On Android the receiving app reads the file after the sheet has closed.
const DELETE_DELAY_MS = 60_000;

/** Also deletes the temporary files of a run that ended before it could delete them. */
export function createDeviceFileSharing(): FileSharing {
  const directory = new Directory(Paths.cache, "shared");
  deleteIfPresent(directory);

  return {
    async share({ fileName, mimeType, content }) {
      const file = new File(directory, fileName.replace(/[^\w.-]+/g, "-"));
      file.create({ intermediates: true, overwrite: true });
      try {
        file.write(content);
        await showSystemScreen(() => shareAsync(file.uri, { mimeType }));
      } finally {
        setTimeout(() => deleteIfPresent(file), DELETE_DELAY_MS);
      }
    },
  };
}
