import { api, type PaymentDetail, type UnlockCodePurchase } from "@/shared/api/generated";
import type { AppDispatch } from "@/shared/store/types";

export interface Billing {
  /** Starts the purchase and resolves to its payment, which is usually still pending. */
  purchaseUnlockCode: (
    purchase: UnlockCodePurchase,
    context: { idempotencyKey: string; dispatch: AppDispatch },
  ) => Promise<{ data?: PaymentDetail; error?: unknown }>;
}

/** A code serves a physical device, which store billing may not be used for, so a card is charged. */
export const savedCardBilling: Billing = {
  purchaseUnlockCode: (unlockCodePurchase, { idempotencyKey, dispatch }) =>
    dispatch(
      api.endpoints.purchaseUnlockCode.initiate({
        "Idempotency-Key": idempotencyKey,
        unlockCodePurchase,
      }),
    ),
};
