import { skipToken } from "@reduxjs/toolkit/query";

import { type SlotRead, useListSlotsQuery } from "@/shared/api/generated";

/** The slot `slotId`, or undefined while the calendar loads and once the slot is taken or past. */
export function useAvailableSlot(
  centerId: string | undefined,
  slotId: string | undefined,
): SlotRead | undefined {
  const { currentData } = useListSlotsQuery(centerId ? { centerId } : skipToken);
  return currentData?.items.find(({ id, isAvailable }) => id === slotId && isAvailable);
}
