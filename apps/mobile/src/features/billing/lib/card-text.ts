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
  { cardBrand, cardLast4 }: PaymentRead,
  t: TFunction<"billing">,
): string {
  return cardBrand && cardLast4
    ? formatCardName({ brand: cardBrand, last4: cardLast4 }, t)
    : t("card.none");
}
