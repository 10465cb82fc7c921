import type { BillingSummary, HomeAccount, HomeRead } from "@/shared/api/generated";

import { buildAutopay } from "./billing-factories";
import { buildAccount } from "./factories";

export function buildBillingSummary(overrides: Partial<BillingSummary> = {}): BillingSummary {
  return {
    autopay: buildAutopay(),
    pendingPayment: null,
    failedPayment: null,
    unlockCode: null,
    latestEntries: [],
    totalPaidCents: 0,
    monthlyFeeCents: 9500,
    ...overrides,
  };
}

export function buildHomeAccount(overrides: Partial<HomeAccount> = {}): HomeAccount {
  return {
    ...buildAccount(),
    nextDueDate: null,
    billing: buildBillingSummary(),
    visits: { openVisits: [], bookableKinds: ["calibration", "removal"], offer: null },
    paperwork: { rejectedDocuments: [], unfinishedVideoCount: 0 },
    progress: null,
    ...overrides,
  };
}

export function buildHome(accounts: HomeAccount[] = [buildHomeAccount()]): HomeRead {
  return { accounts, isEnrolling: false, inbox: { unreadCount: 0, alerts: [] } };
}
