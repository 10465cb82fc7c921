import { createContext } from "react";

import { useRequiredContext } from "@/shared/lib/use-required-context";

import type { AgeSignal } from "./age-signal";
import type { AppSwitcher } from "./app-switcher";
import type { Billing } from "./billing";
import type { Biometrics } from "./biometrics";
import type { Calendar } from "./calendar";
import type { Encryption } from "./encryption";
import type { FilePicker } from "./file-picker";
import type { FileSharing } from "./file-sharing";
import type { FileUploader } from "./file-uploader";
import type { Network } from "./network";
import type { PushGateway } from "./push-gateway";
import type { SecureStore } from "./secure-store";
import type { UploadFiles } from "./upload-files";

/** Everything that needs a real device. The entry point chooses the implementations. */
export interface Adapters {
  ageSignal: AgeSignal;
  appSwitcher: AppSwitcher;
  billing: Billing;
  biometrics: Biometrics;
  calendar: Calendar;
  encryption: Encryption;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileUploader: FileUploader;
  network: Network;
  pushGateway: PushGateway;
  secureStore: SecureStore;
  uploadFiles: UploadFiles;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, "AdaptersContext");
}
