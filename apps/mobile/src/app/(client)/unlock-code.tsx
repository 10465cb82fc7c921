export { UnlockCodeScreen as default } from "@/features/billing";
