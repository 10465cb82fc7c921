import type { Billing } from "@/shared/adapters/billing";

import { buildPayment } from "../billing-factories";

/** Every purchase starts a pending payment. */
export function createFakeBilling(): jest.Mocked<Billing> {
  return {
    purchaseUnlockCode: jest.fn(async ({ accountId, expectedFeeCents }, _context) => ({
      data: buildPayment({
        accountId,
        amountCents: expectedFeeCents,
        kind: "unlock_code",
        status: "pending",
      }),
    })),
  };
}
