export { FinderScreen as default } from "@/features/centers";
