export { VideoScreen as default } from "@/features/training";
