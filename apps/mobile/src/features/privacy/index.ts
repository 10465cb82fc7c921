export { AppLockGate } from "./components/app-lock-gate";
export { DeleteAccountScreen } from "./screens/delete-account-screen";
export { DevicesScreen } from "./screens/devices-screen";
export { PrivacyNoticeScreen } from "./screens/privacy-notice-screen";
export { PrivacyScreen } from "./screens/privacy-screen";
export { ProgramRecordScreen } from "./screens/program-record-screen";
