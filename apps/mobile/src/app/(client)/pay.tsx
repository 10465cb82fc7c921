export { PayScreen as default } from "@/features/billing";
