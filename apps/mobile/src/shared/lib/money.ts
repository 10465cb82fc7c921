// US Spanish writes dollar amounts exactly as US English does.
const currencyFormat = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });

const AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{3}){1,2}|\d{0,9})(?:\.(\d{0,2}))?$/;
// The decimal keypad of a phone set to some Spanish regions has a comma and no period.
const DECIMAL_COMMA_PATTERN = /^(\d*),(\d{1,2})$/;

/** Formats 120000 as "$1,200.00". */
export function formatMoney(cents: number): string {
  return currencyFormat.format(cents / 100);
}

/** Parses a typed dollar amount into exact cents, or returns null if `text` is not an amount. */
export function parseMoney(text: string): number | null {
  const amount = text
    .trim()
    .replace(/^\$\s*/, "")
    .replace(DECIMAL_COMMA_PATTERN, "$1.$2");
  const match = AMOUNT_PATTERN.exec(amount);
  if (!match || !/\d/.test(amount)) return null;

  const [, dollars = "", cents = ""] = match;
  return Number(dollars.replaceAll(",", "")) * 100 + Number(cents.padEnd(2, "0"));
}
