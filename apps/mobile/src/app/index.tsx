export { StartRedirect as default } from "@/root/start-redirect";
