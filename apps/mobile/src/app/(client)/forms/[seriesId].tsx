export { FormFillerScreen as default } from "@/features/forms";
