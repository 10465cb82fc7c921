export { DobRequestScreen as default } from "@/features/account";
