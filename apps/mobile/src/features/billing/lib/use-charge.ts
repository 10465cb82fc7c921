import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ApiError, isFinalRefusal, type Refusal } from "@/shared/api/errors";
import type { PaymentDetail } from "@/shared/api/generated";
import { useIdempotentRequest } from "@/shared/api/idempotency";
import { useToast } from "@/shared/components";
import { useAppDispatch } from "@/shared/store/hooks";
import { keyReleased } from "@/shared/store/idempotency-slice";

import { cachePayment } from "./billing-api";

type ChargeRequest = (key: string) => PromiseLike<{ data?: PaymentDetail; error?: unknown }>;

type ChargeState =
  | { step: "editing"; refusal?: Refusal; dismissedPaymentId?: string }
  | { step: "unconfirmed"; error: ApiError; request: ChargeRequest }
  | { step: "submitted"; paymentId: string };

export interface Charge {
  state: ChargeState;
  submit: (request: ChargeRequest) => Promise<void>;
  /** Returns from a failed payment to the form. */
  dismiss: (paymentId: string) => void;
}

interface PendingPaymentQuery {
  currentData?: { pendingPaymentId: string | null };
  fulfilledTimeStamp?: number;
}

/** A new card payment starts as pending, so one that has succeeded answers an earlier request. */
function isReplayedCharge({ status, methodId }: PaymentDetail): boolean {
  return status === "succeeded" && methodId !== null;
}

/**
 * Takes a charge from its form to its payment, under the idempotency key of `scope`. It resumes a
 * payment that `query` reports as pending, such as one started before the app was closed.
 */
export function useCharge(scope: string, query: PendingPaymentQuery): Charge {
  const { t } = useTranslation("billing");
  const toast = useToast();
  const dispatch = useAppDispatch();
  const sendIdempotently = useIdempotentRequest();
  const [state, setState] = useState<ChargeState>({ step: "editing" });
  const [mountedAt] = useState(Date.now);
  const [isSending, setIsSending] = useState(false);

  // A cached response may name a payment that settled long ago.
  const isFresh = (query.fulfilledTimeStamp ?? 0) >= mountedAt;
  const pendingPaymentId = isFresh && !isSending ? query.currentData?.pendingPaymentId : null;
  if (
    state.step === "editing" &&
    pendingPaymentId &&
    pendingPaymentId !== state.dismissedPaymentId
  ) {
    setState({ step: "submitted", paymentId: pendingPaymentId });
  }

  // A resumed payment answers the request that the key was kept for. Kept any longer, the key
  // would make the next payment a replay of this one.
  useEffect(() => {
    if (state.step === "submitted") dispatch(keyReleased(scope));
  }, [dispatch, scope, state.step]);

  async function submit(request: ChargeRequest): Promise<void> {
    setIsSending(true);
    const { data: payment, error } = await sendIdempotently(scope, request);
    setIsSending(false);
    if (payment) {
      if (isReplayedCharge(payment)) toast.showSuccess(t("unconfirmed.alreadyPaid"));
      dispatch(cachePayment(payment));
      setState({ step: "submitted", paymentId: payment.id });
    } else if (isFinalRefusal(error)) {
      setState({ step: "editing", refusal: error });
    } else {
      setState({ step: "unconfirmed", error, request });
    }
  }

  return {
    state,
    submit,
    dismiss: (paymentId) => {
      setState({ step: "editing", dismissedPaymentId: paymentId });
    },
  };
}
