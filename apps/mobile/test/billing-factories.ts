import { addDays } from "date-fns/addDays";

import type {
  AutopayDetail,
  BalanceRead,
  LedgerEntryRead,
  PaymentDetail,
  PaymentMethodRead,
  UnlockCodeRead,
  UnlockOfferRead,
} from "@/shared/api/generated";

export function buildCard(overrides: Partial<PaymentMethodRead> = {}): PaymentMethodRead {
  return {
    id: "card-1",
    brand: "Visa",
    last4: "4242",
    expMonth: 8,
    expYear: 2029,
    isDefault: true,
    status: "usable",
    autopayAccountIds: [],
    ...overrides,
  };
}

export function buildSecondCard(overrides: Partial<PaymentMethodRead> = {}): PaymentMethodRead {
  return buildCard({
    id: "card-2",
    brand: "Mastercard",
    last4: "4444",
    isDefault: false,
    ...overrides,
  });
}

export function buildBalance(overrides: Partial<BalanceRead> = {}): BalanceRead {
  return {
    accountId: "account-1",
    balanceCents: 12_000,
    nextDueDate: "2027-01-15",
    minPaymentCents: 100,
    maxPaymentCents: 120_000,
    openCharges: [
      { description: "Calibration", postedOn: "2026-12-14", unpaidCents: 2500 },
      { description: "Monthly device lease", postedOn: "2027-01-01", unpaidCents: 9500 },
    ],
    pendingPaymentId: null,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<PaymentDetail> = {}): PaymentDetail {
  return {
    id: "payment-1",
    accountId: "account-1",
    accountNumber: "4821-0937",
    methodId: "card-1",
    amountCents: 12_000,
    kind: "balance",
    status: "succeeded",
    confirmationNumber: "7K2M-94QD",
    cardBrand: "Visa",
    cardLast4: "4242",
    failureReason: null,
    balanceAfterCents: 0,
    createdAt: "2027-01-10T15:41:00Z",
    refundedAt: null,
    unlockCode: null,
    ...overrides,
  };
}

export function buildLedgerEntry(overrides: Partial<LedgerEntryRead> = {}): LedgerEntryRead {
  return {
    id: "entry-1",
    accountId: "account-1",
    kind: "charge",
    subject: "monthly_fee",
    description: "Monthly device lease",
    amountCents: 9500,
    balanceAfterCents: 12_000,
    postedOn: "2027-01-01",
    paymentId: null,
    createdAt: "2027-01-01T12:00:00Z",
    ...overrides,
  };
}

export function buildUnlockCode(overrides: Partial<UnlockCodeRead> = {}): UnlockCodeRead {
  return {
    id: "code-1",
    accountId: "account-1",
    paymentId: "payment-1",
    status: "issued",
    code: "48271093",
    expiresAt: addDays(new Date(), 7).toISOString(),
    ...overrides,
  };
}

export function buildUnlockOffer(overrides: Partial<UnlockOfferRead> = {}): UnlockOfferRead {
  return {
    accountId: "account-1",
    feeCents: 5000,
    unavailableReason: null,
    unavailableMessage: null,
    validCode: null,
    pendingPaymentId: null,
    ...overrides,
  };
}

export function buildAutopay(overrides: Partial<AutopayDetail> = {}): AutopayDetail {
  return {
    accountId: "account-1",
    enabled: false,
    methodId: null,
    dayOfMonth: 1,
    limitCents: 500_000,
    nextRunOn: null,
    nextAmountCents: null,
    failureCount: 0,
    earliestRunOn: null,
    minLimitCents: 100,
    maxLimitCents: 500_000,
    authorizationText: "I authorize Milepost to charge my card.",
    ...overrides,
  };
}
