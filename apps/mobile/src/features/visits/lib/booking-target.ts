import type {
  AppointmentRead,
  CenterSummary,
  VisitKind,
  VisitOverview,
} from "@/shared/api/generated";

/** The parameters of /book-visit. `appointmentId` moves that visit instead of booking one. */
export type BookingParams = Partial<
  Record<"accountId" | "kind" | "centerId" | "slotId" | "appointmentId", string>
>;

interface BookingTarget {
  kind: VisitKind;
  center?: CenterSummary;
  movedVisit?: AppointmentRead;
  /** The open visit that keeps the account from booking another of `kind`. */
  duplicate?: AppointmentRead;
}

/** What `params` ask for, or undefined if the account cannot do it. */
export function resolveBookingTarget(
  { openVisits, bookableKinds, offer }: VisitOverview,
  params: BookingParams,
): BookingTarget | undefined {
  if (params.appointmentId) {
    const movedVisit = openVisits.find(({ id }) => id === params.appointmentId);
    return movedVisit && { kind: movedVisit.kind, center: movedVisit.center, movedVisit };
  }

  // A removal ends the service, so it is booked only when asked for by name.
  const isRequested = (kind: VisitKind): boolean =>
    params.kind ? kind === params.kind : kind !== "removal";

  const duplicate = openVisits.find(({ kind }) => isRequested(kind));
  if (duplicate) return { kind: duplicate.kind, duplicate };

  const kind = bookableKinds.find(isRequested);
  return kind && { kind, center: offer?.kind === kind ? offer.center : undefined };
}
