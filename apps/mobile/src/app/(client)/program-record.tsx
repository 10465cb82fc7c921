export { ProgramRecordScreen as default } from "@/features/privacy";
