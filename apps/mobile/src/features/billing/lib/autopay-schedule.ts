import { addCalendarDays, type PlainDate } from "@/shared/lib/plain-date";

/** The first `dayOfMonth` (1 to 28) on or after `earliest`. */
export function findFirstRunDate(dayOfMonth: number, earliest: PlainDate): PlainDate {
  const day = String(dayOfMonth).padStart(2, "0");
  const date = `${earliest.slice(0, 8)}${day}`;
  if (date >= earliest) return date;

  const dateInNextMonth = addCalendarDays(`${earliest.slice(0, 8)}28`, 4);
  return `${dateInNextMonth.slice(0, 8)}${day}`;
}
