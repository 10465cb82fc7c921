import * as Linking from "expo-linking";

const US_PHONE_PATTERN = /^(?:\+?1)?([2-9]\d{2})([2-9]\d{2})(\d{4})$/;

function matchPhone(text: string): RegExpExecArray | null {
  return US_PHONE_PATTERN.exec(text.replace(/[^\p{L}\d+]/gu, ""));
}

/** Parses a US number in any usual spelling into E.164, or returns null. */
export function parsePhone(text: string): string | null {
  const match = matchPhone(text);
  return match ? `+1${match.slice(1).join("")}` : null;
}

/** Formats a US number as "(214) 555-0142". Any other text is returned unchanged. */
export function formatPhone(phone: string): string {
  return (
    matchPhone(phone)
      ?.slice(1)
      .join(" ")
      .replace(/(\d+) (\d+) (\d+)/, "($1) $2-$3") ?? phone
  );
}

/** Opens the dialer with `phone` filled in. */
export function callPhone(phone: string): void {
  void Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`);
}
