import type { OpenChargeRead } from "@/shared/api/generated";

/** Spreads `amountCents` over `charges` in their order, and omits those that it does not reach. */
export function allocatePayment(
  charges: readonly OpenChargeRead[],
  amountCents: number,
): (OpenChargeRead & { coveredCents: number })[] {
  let remainingCents = amountCents;
  return charges.flatMap((charge) => {
    const coveredCents = Math.min(charge.unpaidCents, remainingCents);
    remainingCents -= coveredCents;
    return coveredCents > 0 ? { ...charge, coveredCents } : [];
  });
}
