export { NameRequestScreen as default } from "@/features/account";
