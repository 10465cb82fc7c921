export { DocumentChecklist } from "./components/document-checklist";
export { removeAccountUploads } from "./lib/pending-uploads";
export { useDocumentsComplete } from "./lib/queries";
export { usePendingUploads } from "./lib/use-pending-uploads";
export { useInterruptedPickRedirect } from "./lib/use-interrupted-pick-redirect";
export { useUploadResumption } from "./lib/use-upload-resumption";
export { DocumentsScreen } from "./screens/documents-screen";
