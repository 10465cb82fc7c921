import type { AgeSignal } from "@/shared/adapters/age-signal";

import { readPreviewSetting } from "../settings";

export const previewAgeSignal: AgeSignal = {
  async getAgeStatus() {
    const status = readPreviewSetting("ageSignal");
    return status === "adult" || status === "minor" ? status : "unknown";
  },
};
