export { PaymentsScreen as default } from "@/features/billing";
