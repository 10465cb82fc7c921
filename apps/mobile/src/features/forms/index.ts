export { FormList } from "./components/form-list";
export { useFormsComplete } from "./lib/queries";
export { clearFormDrafts } from "./lib/use-form-draft";
export { FormScreen } from "./screens/form-screen";
export { FormsScreen } from "./screens/forms-screen";
