export { AutopayScreen as default } from "@/features/billing";
