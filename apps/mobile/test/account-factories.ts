import type {
  ChangeRequestRead,
  DeletionSummary,
  ProfileRead,
  SignedInDevice,
} from "@/shared/api/generated";

export function buildProfile(overrides: Partial<ProfileRead> = {}): ProfileRead {
  return {
    legalName: "Jordan Sample",
    dob: "1990-01-01",
    addressLine: "100 Example St",
    city: "Dallas",
    region: "TX",
    postcode: "75201",
    licenceLast4: "7263",
    caseNumber: null,
    changeRequests: [],
    ...overrides,
  };
}

export function buildChangeRequest(overrides: Partial<ChangeRequestRead> = {}): ChangeRequestRead {
  return {
    id: "request-1",
    field: "legal_name",
    legalName: "Jordan Example",
    dob: null,
    status: "pending",
    declineReason: null,
    createdAt: "2027-01-05T18:00:00Z",
    reviewedAt: null,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<SignedInDevice> = {}): SignedInDevice {
  return {
    id: "session-1",
    deviceName: "Pixel 8",
    createdAt: "2027-01-02T18:00:00Z",
    lastSeenAt: "2027-01-05T18:00:00Z",
    isCurrent: false,
    ...overrides,
  };
}

export function buildDeletionSummary(overrides: Partial<DeletionSummary> = {}): DeletionSummary {
  return {
    requestedAt: null,
    erasesOn: "2027-02-09",
    retainedAccounts: [],
    hasPaymentRecords: false,
    ...overrides,
  };
}
