import type { Adapters } from "@/shared/adapters/adapters";
import { deviceAgeSignal } from "@/shared/adapters/age-signal";
import { deviceAppSwitcher } from "@/shared/adapters/app-switcher";
import { savedCardBilling } from "@/shared/adapters/billing";
import { deviceBiometrics } from "@/shared/adapters/biometrics";
import { deviceCalendar } from "@/shared/adapters/calendar";
import { createEncryption } from "@/shared/adapters/encryption";
import { deviceFilePicker } from "@/shared/adapters/file-picker";
import { createDeviceFileSharing } from "@/shared/adapters/file-sharing";
import { deviceFileUploader } from "@/shared/adapters/file-uploader";
import { deviceNetwork } from "@/shared/adapters/network";
import type { PushGateway } from "@/shared/adapters/push-gateway";
import { deviceSecureStore } from "@/shared/adapters/secure-store";
import { createDeviceUploadFiles } from "@/shared/adapters/upload-files";

/** `pushGateway` is passed in because importing expo-notifications throws in Expo Go on Android. */
export function createDeviceAdapters(pushGateway: PushGateway): Adapters {
  const encryption = createEncryption(deviceSecureStore);
  return {
    ageSignal: deviceAgeSignal,
    appSwitcher: deviceAppSwitcher,
    billing: savedCardBilling,
    biometrics: deviceBiometrics,
    calendar: deviceCalendar,
    encryption,
    filePicker: deviceFilePicker,
    fileSharing: createDeviceFileSharing(),
    fileUploader: deviceFileUploader,
    network: deviceNetwork,
    pushGateway,
    secureStore: deviceSecureStore,
    uploadFiles: createDeviceUploadFiles(encryption),
  };
}
