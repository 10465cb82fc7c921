export { EnrollmentScreen as default } from "@/features/enrollment";
