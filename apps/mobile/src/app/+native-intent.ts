export { redirectCardReturn as redirectSystemPath } from "@/features/billing";
