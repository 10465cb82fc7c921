export { CenterPicker } from "./components/center-picker";
export { DataCredits } from "./components/data-credits";
export { openDirections } from "./lib/directions";
export { SERVICE_BY_VISIT_KIND } from "./lib/services";
export { lookUpZipCode } from "./lib/zip-codes";
export { FinderScreen } from "./screens/finder-screen";
