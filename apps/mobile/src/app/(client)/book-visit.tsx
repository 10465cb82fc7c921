export { BookVisitScreen as default } from "@/features/visits";
