export { LinkAccountScreen as default } from "@/features/enrollment";
