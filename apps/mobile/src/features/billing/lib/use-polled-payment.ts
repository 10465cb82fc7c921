import { useEffect, useRef, useState } from "react";

import { api, type PaymentDetail, useGetPaymentQuery } from "@/shared/api/generated";
import { useAppDispatch } from "@/shared/store/hooks";

import { applySettledPayment } from "./billing-api";

const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 60_000;

interface PolledPayment {
  query: {
    currentData?: PaymentDetail;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  hasTimedOut: boolean;
}

/** Whether `payment` has its result and, if it buys an unlock code, the code has too. */
export function isSettled(payment: PaymentDetail): boolean {
  return payment.status !== "pending" && payment.unlockCode?.status !== "issuing";
}

/**
 * Polls a payment until it settles or the timeout passes, then refreshes what depends on it.
 * `isNew` also refreshes when the first response is already settled.
 */
export function usePolledPayment(paymentId: string, isNew: boolean): PolledPayment {
  const dispatch = useAppDispatch();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isRefreshDue = useRef(isNew);

  const { currentData: payment } = api.endpoints.getPayment.useQueryState({ paymentId });
  const isWaiting = payment ? !isSettled(payment) : isNew;
  const query = useGetPaymentQuery(
    { paymentId },
    { pollingInterval: isWaiting && !hasTimedOut ? POLL_INTERVAL_MS : 0 },
  );

  useEffect(() => {
    const timer = setTimeout(() => {
      setHasTimedOut(true);
    }, POLL_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
    };
  }, []);

  useEffect(() => {
    if (payment && !isWaiting && isRefreshDue.current) dispatch(applySettledPayment(payment));
    isRefreshDue.current = isWaiting;
  }, [dispatch, isWaiting, payment]);

  return { query, hasTimedOut };
}
