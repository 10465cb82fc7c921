import type { Adapters } from "@/shared/adapters/adapters";
import { deviceAgeSignal } from "@/shared/adapters/age-signal";
import { savedCardBilling } from "@/shared/adapters/billing";
import { createEncryption } from "@/shared/adapters/encryption";
import { createDeviceFileSharing } from "@/shared/adapters/file-sharing";
import { deviceFileUploader } from "@/shared/adapters/file-uploader";
import { deviceNetwork } from "@/shared/adapters/network";
import { deviceSecureStore } from "@/shared/adapters/secure-store";

export function createDeviceAdapters(): Adapters {
  return {
    ageSignal: deviceAgeSignal,
    billing: savedCardBilling,
    encryption: createEncryption(deviceSecureStore),
    fileSharing: createDeviceFileSharing(),
    fileUploader: deviceFileUploader,
    network: deviceNetwork,
    secureStore: deviceSecureStore,
  };
}
