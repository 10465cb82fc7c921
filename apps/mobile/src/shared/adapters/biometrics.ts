import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { showSystemScreen } from "@/shared/lib/system-screens";

/** "unavailable": the phone has no passcode, and so no face or fingerprint either. */
export type BiometricsResult = "confirmed" | "refused" | "unavailable";

export interface Biometrics {
  /** Asks for the face or fingerprint, with the device passcode as the fallback. */
  authenticate: (promptMessage: string) => Promise<BiometricsResult>;
}

export const deviceBiometrics: Biometrics = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "unavailable";
    const { success } = await showSystemScreen(() =>
      authenticateAsync({ promptMessage, requireConfirmation: false }),
    );
    return success ? "confirmed" : "refused";
  },
};
