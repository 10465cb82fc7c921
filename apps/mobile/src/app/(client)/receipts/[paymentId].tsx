export { ReceiptScreen as default } from "@/features/billing";
