import type { ReactElement } from "react";

import { QueryState, Screen } from "@/shared/components";

import { isCodeValid } from "../lib/unlock-code";
import { isSettled, usePolledPayment } from "../lib/use-polled-payment";
import { FailedPayment, type RetryHandler } from "./failed-payment";
import { FailedUnlockCode } from "./failed-unlock-code";
import { IssuedUnlockCode } from "./issued-unlock-code";
import { PendingPayment } from "./pending-payment";
import { Receipt } from "./receipt";

interface PaymentOutcomeProps {
  title: string;
  paymentId: string;
  /** Given for a payment just made from a form; absent for one opened from the history. */
  onRetry?: RetryHandler;
}

/** Follows a payment and shows the screen for its current state. */
export function PaymentOutcome({ title, paymentId, onRetry }: PaymentOutcomeProps): ReactElement {
  const isNew = onRetry !== undefined;
  const { query, hasTimedOut } = usePolledPayment(paymentId, isNew);
  const payment = query.currentData;

  if (!payment) {
    return (
      <Screen title={title} leading="close">
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  if (!isSettled(payment)) {
    return (
      <PendingPayment
        title={title}
        payment={payment}
        hasTimedOut={hasTimedOut}
        onCheck={query.refetch}
      />
    );
  }
  if (payment.status === "failed") {
    return <FailedPayment title={title} payment={payment} onRetry={onRetry} />;
  }
  if (payment.unlockCode?.status === "failed" && (isNew || payment.status !== "refunded")) {
    return <FailedUnlockCode payment={payment} />;
  }
  if (isNew && isCodeValid(payment.unlockCode)) {
    return <IssuedUnlockCode unlockCode={payment.unlockCode} />;
  }
  return <Receipt payment={payment} />;
}
