import { isCodeValid } from "@/features/billing";
import { getLockoutRisk } from "@/features/visits";
import type {
  AppointmentRead,
  HomeAccount,
  PaymentRead,
  RejectedDocument,
  UnlockCodeRead,
} from "@/shared/api/generated";

import { isBalanceOverdue } from "./schedule";

export type UpNextItem =
  | { type: "urgentBooking" | "booking" | "overdueBalance" | "issuingCode" | "training" }
  | { type: "failedPayment" | "pendingPayment"; payment: PaymentRead }
  | { type: "rejectedDocument"; document: RejectedDocument }
  | { type: "unsentDocument"; title: string }
  | { type: "unlockCode"; unlockCode: UnlockCodeRead & { code: string } }
  | { type: "visit"; visit: AppointmentRead };

function needsBooking({ status, nextServiceOn, visits }: HomeAccount): boolean {
  const isVisitDue = status === "pending_install" || nextServiceOn !== null;
  return isVisitDue && visits.openVisits.length === 0 && visits.bookableKinds.length > 0;
}

/** What needs the client on `account`, most urgent first. */
export function listUpNextItems(
  account: HomeAccount,
  now: number,
  unsentDocumentTitles: readonly string[],
): UpNextItem[] {
  const { billing, paperwork, visits } = account;
  const { failedPayment, pendingPayment, unlockCode } = billing;
  const isUrgent = getLockoutRisk(account, account.visits.openVisits, now) !== undefined;
  const items: UpNextItem[] = [];

  if (needsBooking(account) && isUrgent) items.push({ type: "urgentBooking" });
  if (failedPayment) items.push({ type: "failedPayment", payment: failedPayment });
  if (isBalanceOverdue(account, now) && !failedPayment && !pendingPayment) {
    items.push({ type: "overdueBalance" });
  }
  for (const title of unsentDocumentTitles) items.push({ type: "unsentDocument", title });
  for (const document of paperwork.rejectedDocuments) {
    items.push({ type: "rejectedDocument", document });
  }
  if (unlockCode?.status === "issuing") items.push({ type: "issuingCode" });
  if (isCodeValid(unlockCode)) items.push({ type: "unlockCode", unlockCode });
  if (pendingPayment) items.push({ type: "pendingPayment", payment: pendingPayment });
  for (const visit of visits.openVisits) items.push({ type: "visit", visit });
  if (needsBooking(account) && !isUrgent) items.push({ type: "booking" });
  if (paperwork.unfinishedVideoCount > 0 && account.status !== "closed") {
    items.push({ type: "training" });
  }
  return items;
}

export function needsAttention(account: HomeAccount, now: number): boolean {
  return (
    getLockoutRisk(account, account.visits.openVisits, now) !== undefined ||
    account.billing.failedPayment !== null ||
    isBalanceOverdue(account, now) ||
    account.paperwork.rejectedDocuments.length > 0
  );
}
