export { BalanceScreen as default } from "@/features/billing";
