import type { Adapters } from "@/shared/adapters/adapters";
import { deviceAgeSignal } from "@/shared/adapters/age-signal";
import { savedCardBilling } from "@/shared/adapters/billing";
import { deviceCalendar } from "@/shared/adapters/calendar";
import { createEncryption } from "@/shared/adapters/encryption";
import { deviceFilePicker } from "@/shared/adapters/file-picker";
import { createDeviceFileSharing } from "@/shared/adapters/file-sharing";
import { deviceFileUploader } from "@/shared/adapters/file-uploader";
import { deviceNetwork } from "@/shared/adapters/network";
import type { PushGateway } from "@/shared/adapters/push-gateway";
import { deviceSecureStore } from "@/shared/adapters/secure-store";
import { deviceUploadFiles } from "@/shared/adapters/upload-files";

/** `pushGateway` is passed in because importing expo-notifications throws in Expo Go on Android. */
export function createDeviceAdapters(pushGateway: PushGateway): Adapters {
  return {
    ageSignal: deviceAgeSignal,
    billing: savedCardBilling,
    calendar: deviceCalendar,
    encryption: createEncryption(deviceSecureStore),
    filePicker: deviceFilePicker,
    fileSharing: createDeviceFileSharing(),
    fileUploader: deviceFileUploader,
    network: deviceNetwork,
    pushGateway,
    secureStore: deviceSecureStore,
    uploadFiles: deviceUploadFiles,
  };
}
