export { TextSignInScreen as default } from "@/features/auth";
