import type { CenterRead } from "@/shared/api/generated";

export function buildCenter(overrides: Partial<CenterRead> = {}): CenterRead {
  return {
    id: "center-1",
    name: "Uptown",
    addressText: "4100 McKinney Ave, Dallas, TX 75204",
    phone: "+12145550160",
    lat: 32.817,
    lng: -96.791,
    timeZone: "America/Chicago",
    services: ["install", "calibrate", "remove"],
    hours: [{ weekdays: [1, 2, 3, 4, 5], opensAt: "08:00:00", closesAt: "17:00:00" }],
    closedDates: [],
    openSlotCount: 14,
    earliestSlotAt: "2027-01-14T15:30:00Z",
    ...overrides,
  };
}
