export { AlertBanner } from "./components/alert-banner";
export { InboxBell } from "./components/inbox-bell";
export { PushPrompt } from "./components/push-prompt";
export { usePushNotifications } from "./lib/use-push-notifications";
export { InboxItemScreen } from "./screens/inbox-item-screen";
export { InboxScreen } from "./screens/inbox-screen";
export { PreferencesScreen } from "./screens/preferences-screen";
