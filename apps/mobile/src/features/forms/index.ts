export { FormList } from "./components/form-list";
export { useFormsComplete } from "./lib/queries";
export { clearFormDrafts, removeObsoleteFormDrafts } from "./lib/stored-drafts";
export { FormFillerScreen } from "./screens/form-filler-screen";
export { FormsScreen } from "./screens/forms-screen";
