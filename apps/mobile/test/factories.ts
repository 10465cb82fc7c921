import type { AccountRead, UserRead } from "@/shared/api/generated";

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

export function buildUser(overrides: Partial<UserRead> = {}): UserRead {
  return {
    id: "user-1",
    email: "jordan@example.com",
    phone: "+12145550142",
    language: "en",
    hasPassword: true,
    createdAt: "2026-10-01T15:00:00Z",
    deletionRequestedAt: null,
    ...overrides,
  };
}
