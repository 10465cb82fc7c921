export { PaymentMethodsScreen as default } from "@/features/billing";
