import { api, type ListAppointmentsApiResponse } from "@/shared/api/generated";
import { buildKeysetQuery, type Cursor } from "@/shared/api/keyset";

// A refusal invalidates these tags too, which greys out a slot that was just taken.
const SLOT_CHANGE = { invalidatesTags: ["appointments", "centers"] } as const;

export const {
  useCancelAppointmentMutation,
  useCreateAppointmentMutation,
  useRescheduleAppointmentMutation,
  useVisitPagesInfiniteQuery,
} = api
  .enhanceEndpoints({
    endpoints: {
      cancelAppointment: SLOT_CHANGE,
      createAppointment: SLOT_CHANGE,
      rescheduleAppointment: SLOT_CHANGE,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      visitPages: build.infiniteQuery<
        ListAppointmentsApiResponse,
        { accountId: string; isOpen: boolean },
        Cursor
      >({ ...buildKeysetQuery("/appointments"), providesTags: ["appointments"] }),
    }),
  });
