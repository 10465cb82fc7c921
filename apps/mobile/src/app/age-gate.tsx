export { AgeGateScreen as default } from "@/features/age-gate";
