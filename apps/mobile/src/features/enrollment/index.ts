export { useObsoleteInputCleanup } from "./lib/use-obsolete-input-cleanup";
export { EnrollmentScreen } from "./screens/enrollment-screen";
export { LinkAccountScreen } from "./screens/link-account-screen";
