import type { AccountRead } from "@/shared/api/generated";

export function buildAccount(overrides: Partial<AccountRead> = {}): AccountRead {
  return {
    id: "account-1",
    accountNumber: "10004821",
    programType: "interlock",
    status: "active",
    holderName: "Jordan Sample",
    timeZone: "America/Chicago",
    balanceCents: 12_000,
    currency: "USD",
    nextDueDate: "2027-01-15",
    isUnlockBarred: false,
    nextServiceOn: null,
    lockoutOn: null,
    ...overrides,
  };
}
