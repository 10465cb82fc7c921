import type { TFunction } from "i18next";

import { formatMoney, parseMoney } from "@/shared/lib/money";

type ParsedAmount = { cents: number; error?: undefined } | { cents?: undefined; error: string };

/** Parses `text` into cents, or into a message that names the format or the bound it misses. */
export function parseAmount(
  text: string,
  { minCents, maxCents }: { minCents: number; maxCents: number },
  t: TFunction<"billing">,
): ParsedAmount {
  const cents = parseMoney(text);
  if (cents === null) return { error: t("amount.invalid") };
  if (cents < minCents) return { error: t("amount.tooSmall", { amount: formatMoney(minCents) }) };
  if (cents > maxCents) return { error: t("amount.tooLarge", { amount: formatMoney(maxCents) }) };
  return { cents };
}

/** Formats 120000 as an amount field shows it, "1,200.00". */
export function formatAmountText(cents: number): string {
  return formatMoney(cents).replace("$", "");
}
