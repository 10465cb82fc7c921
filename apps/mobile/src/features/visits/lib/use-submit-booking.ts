import { type ApiResult, toApiError } from "@/shared/api/errors";
import type { AppointmentCreate, AppointmentRead } from "@/shared/api/generated";
import { useIdempotentRequest } from "@/shared/api/idempotency";

import { useCreateAppointmentMutation, useRescheduleAppointmentMutation } from "../api";
import { isOpenVisit } from "./visit-status";

type SubmitBooking = (booking: AppointmentCreate) => Promise<ApiResult<AppointmentRead>>;

/** Returns a function that books a new visit or, with `appointmentId`, moves that one. */
export function useSubmitBooking(appointmentId: string | undefined): SubmitBooking {
  const sendIdempotently = useIdempotentRequest();
  const [createAppointment] = useCreateAppointmentMutation();
  const [rescheduleAppointment] = useRescheduleAppointmentMutation();

  const sendBooking: SubmitBooking = (booking) =>
    sendIdempotently(`visit:${booking.accountId}:${booking.kind}:${booking.slotId}`, (key) =>
      createAppointment({ "Idempotency-Key": key, appointmentCreate: booking }),
    );

  return async (booking) => {
    if (appointmentId) {
      const appointmentMove = { slotId: booking.slotId };
      const { data, error } = await rescheduleAppointment({ appointmentId, appointmentMove });
      return data ? { data } : { error: toApiError(error) };
    }
    const result = await sendBooking(booking);
    // The key of an unanswered request can replay a visit that has since been cancelled.
    return result.data && !isOpenVisit(result.data) ? sendBooking(booking) : result;
  };
}
