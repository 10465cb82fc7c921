import type { TFunction } from "i18next";

import type { PaymentMethodRead, PaymentRead } from "@/shared/api/generated";

export function formatCardName(
  { brand, last4 }: Pick<PaymentMethodRead, "brand" | "last4">,
  t: TFunction<"billing">,
): string {
  return t("card.name", { brand, last4 });
}

export function formatCardExpiry({ expMonth, expYear }: PaymentMethodRead): string {
  return `${String(expMonth).padStart(2, "0")}/${String(expYear).slice(-2)}`;
}

export function describeCard(card: PaymentMethodRead, t: TFunction<"billing">): string {
  if (card.status !== "usable") return t(`card.statuses.${card.status}`);
  const expiry = formatCardExpiry(card);
  return t(card.isDefault ? "card.defaultExpires" : "card.expires", { expiry });
}

/** Names the card of `payment`. One that staff took, or that cost nothing, has no card. */
export function describePaymentSource(
  { cardBrand, cardLast4, amountCents }: PaymentRead,
  t: TFunction<"billing">,
): string {
  if (cardBrand && cardLast4) return formatCardName({ brand: cardBrand, last4: cardLast4 }, t);
  return t(amountCents > 0 ? "receipt.cash" : "receipt.noCharge");
}
