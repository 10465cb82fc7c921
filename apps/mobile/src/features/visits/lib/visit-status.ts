import type { AppointmentRead } from "@/shared/api/generated";

export function isOpenVisit({ status }: AppointmentRead): boolean {
  return status === "booked" || status === "rescheduled";
}

export function isChangeable({ changeableUntil }: AppointmentRead, now: number): boolean {
  return now <= Date.parse(changeableUntil);
}
