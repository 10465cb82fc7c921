export { DocumentChecklist } from "./components/document-checklist";
export { useDocumentsComplete } from "./lib/queries";
export { useUploadResumption } from "./lib/use-pending-uploads";
export { DocumentsScreen } from "./screens/documents-screen";
