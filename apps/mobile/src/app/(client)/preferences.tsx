export { PreferencesScreen as default } from "@/features/inbox";
