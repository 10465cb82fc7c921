export { ReauthenticationGate, type SendSensitive } from "./components/reauthentication-gate";
export { AccountScreen } from "./screens/account-screen";
export { AddressScreen } from "./screens/address-screen";
export { ChangeEmailScreen, ChangePhoneScreen } from "./screens/change-contact-screens";
export { ChangePasswordScreen } from "./screens/change-password-screen";
export { DobRequestScreen, NameRequestScreen } from "./screens/change-request-screens";
export { ProfileScreen } from "./screens/profile-screen";
export { SettingsScreen } from "./screens/settings-screen";
