export { CardReturnScreen as default } from "@/features/billing";
