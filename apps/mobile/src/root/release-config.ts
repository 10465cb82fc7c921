import type { AppConfig } from "@/shared/lib/config";
import { parsePhone } from "@/shared/lib/phone";

/** Validates the build settings of a release. Throws an error that names the wrong one. */
export function parseReleaseConfig({ apiUrl = "", helpPhone = "" }: Partial<AppConfig>): AppConfig {
  if (!/^https:\/\/[^/\s]/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl}".`);
  }
  const phone = parsePhone(helpPhone);
  if (phone === null) {
    throw new Error(`EXPO_PUBLIC_HELP_PHONE must be a US phone number, but is "${helpPhone}".`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ""), helpPhone: phone };
}
