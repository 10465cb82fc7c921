import type { AppSwitcher } from "@/shared/adapters/app-switcher";
import type { Biometrics } from "@/shared/adapters/biometrics";

import { readPreviewSetting } from "../settings";

export const previewBiometrics: Biometrics = {
  async authenticate() {
    const result = readPreviewSetting("biometrics");
    return result === "refused" || result === "unavailable" ? result : "confirmed";
  },
};

/** A browser has no app switcher. */
export const previewAppSwitcher: AppSwitcher = {
  hideContent: async () => undefined,
  showContent: async () => undefined,
};
