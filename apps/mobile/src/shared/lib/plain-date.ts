/** A calendar date in ISO form, "1990-01-01". It has no time and belongs to no time zone. */
export type PlainDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const TYPED_DATE_PATTERNS = [
  /^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4})$/,
  /^(\d{2})(\d{2})(\d{4})$/,
];

/** Midnight UTC of `date`. Read the result only with UTC accessors or `timeZone: "UTC"`. */
export function toUtcDate(date: PlainDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function toPlainDate(utcDate: Date): PlainDate {
  return utcDate.toISOString().slice(0, 10);
}

/** Parses month, day and year as typed ("1/5/1990"), or returns null if no such date exists. */
export function parseTypedDate(text: string): PlainDate | null {
  const match = TYPED_DATE_PATTERNS.map((pattern) => pattern.exec(text.trim())).find(Boolean);
  if (!match) return null;

  const [, month = "", day = "", year = ""] = match;
  const date = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const utcDate = toUtcDate(date);
  return !Number.isNaN(utcDate.getTime()) && toPlainDate(utcDate) === date ? date : null;
}

/** Formats `date` as a date field shows it, "01/05/1990". */
export function formatTypedDate(date: PlainDate): string {
  return date.replace(/^(\d{4})-(\d{2})-(\d{2})$/, "$2/$3/$1");
}

export function addCalendarDays(date: PlainDate, dayCount: number): PlainDate {
  return toPlainDate(new Date(toUtcDate(date).getTime() + dayCount * MILLISECONDS_PER_DAY));
}

/** Days from `start` to `end`; negative if `end` is earlier. */
export function countDaysBetween(start: PlainDate, end: PlainDate): number {
  return (toUtcDate(end).getTime() - toUtcDate(start).getTime()) / MILLISECONDS_PER_DAY;
}
