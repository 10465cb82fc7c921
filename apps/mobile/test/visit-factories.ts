import type { AppointmentRead, SlotRead, VisitOverview } from "@/shared/api/generated";

import { buildCenter } from "./centers-factories";

const MILLISECONDS_PER_HOUR = 3_600_000;

export function getInstantInHours(hours: number): string {
  return new Date(Date.now() + hours * MILLISECONDS_PER_HOUR).toISOString();
}

export function buildSlot(overrides: Partial<SlotRead> = {}): SlotRead {
  return {
    id: "slot-1",
    centerId: "center-1",
    startsAt: getInstantInHours(72),
    durationMin: 90,
    capacity: 1,
    booked: 0,
    isAvailable: true,
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<AppointmentRead> = {}): AppointmentRead {
  const startsAt = overrides.startsAt ?? getInstantInHours(72);
  return {
    id: "visit-1",
    accountId: "account-1",
    programType: "interlock",
    kind: "calibration",
    status: "booked",
    slotId: "slot-1",
    startsAt,
    durationMin: 90,
    changeableUntil: new Date(Date.parse(startsAt) - 24 * MILLISECONDS_PER_HOUR).toISOString(),
    center: buildCenter(),
    reminderChannels: ["email"],
    reminderLeads: [24, 2],
    createdAt: "2027-01-04T15:00:00Z",
    ...overrides,
  };
}

export function buildVisitOverview(overrides: Partial<VisitOverview> = {}): VisitOverview {
  return {
    openVisits: [],
    bookableKinds: ["calibration", "removal"],
    offer: { kind: "calibration", center: buildCenter(), earliestSlot: null },
    defaultReminders: { reminderChannels: ["email"], reminderLeads: [24, 2] },
    ...overrides,
  };
}
