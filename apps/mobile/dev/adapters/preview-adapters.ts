import type { Adapters } from "@/shared/adapters/adapters";
import { savedCardBilling } from "@/shared/adapters/billing";
import { createEncryption } from "@/shared/adapters/encryption";
import { deviceFilePicker } from "@/shared/adapters/file-picker";
import { deviceNetwork } from "@/shared/adapters/network";

import { previewAgeSignal } from "./age-signal";
import { previewCalendar } from "./calendar";
import { previewFileSharing } from "./file-sharing";
import { previewFileUploader } from "./file-uploader";
import { previewAppSwitcher, previewBiometrics } from "./privacy";
import { createDevPushGateway } from "./push-gateway";
import { previewSecureStore } from "./secure-store";
import { previewUploadFiles } from "./upload-files";

/** Adapters for the browser preview. A device adapter is reused where its library runs there. */
export function createPreviewAdapters(): Adapters {
  return {
    ageSignal: previewAgeSignal,
    appSwitcher: previewAppSwitcher,
    billing: savedCardBilling,
    biometrics: previewBiometrics,
    calendar: previewCalendar,
    encryption: createEncryption(previewSecureStore),
    filePicker: deviceFilePicker,
    fileSharing: previewFileSharing,
    fileUploader: previewFileUploader,
    network: deviceNetwork,
    pushGateway: createDevPushGateway(),
    secureStore: previewSecureStore,
    uploadFiles: previewUploadFiles,
  };
}
