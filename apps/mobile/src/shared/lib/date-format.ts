import { type PlainDate, toUtcDate } from "./plain-date";

/** An ISO timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const DATE_STYLES = {
  /** Jan 14 */
  short: { month: "short", day: "numeric" },
  /** Jan 14, 2027 */
  medium: { month: "short", day: "numeric", year: "numeric" },
  /** January 14, 2027 */
  long: { month: "long", day: "numeric", year: "numeric" },
  /** Thursday, January 14 */
  weekday: { weekday: "long", month: "long", day: "numeric" },
  /** Thu, Jan 14 */
  shortWeekday: { weekday: "short", month: "short", day: "numeric" },
  /** T */
  weekdayInitial: { weekday: "narrow" },
  /** January */
  month: { month: "long" },
  /** Jan */
  shortMonth: { month: "short" },
  /** January 2027 */
  monthYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME = { hour: "numeric", minute: "2-digit" } as const;

const INSTANT_STYLES = {
  ...DATE_STYLES,
  /** 9:30 AM */
  time: TIME,
  /** 9:30 AM CST */
  timeWithZone: { ...TIME, timeZoneName: "short" },
  /** Jan 14, 9:30 AM */
  dateTime: { ...DATE_STYLES.short, ...TIME },
  /** Jan 14, 2027, 9:30 AM CST */
  dateTimeWithZone: { ...DATE_STYLES.medium, ...TIME, timeZoneName: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats that the code reads back, so they are always in English. */
const NUMERIC_STYLES = {
  /** 01/14/2027 */
  numericDate: { month: "2-digit", day: "2-digit", year: "numeric" },
  /** 21:30:00 */
  numericTime: { hour: "2-digit", minute: "2-digit", second: "2-digit", hourCycle: "h23" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const ALL_STYLES = { ...INSTANT_STYLES, ...NUMERIC_STYLES };

type DateStyle = keyof typeof DATE_STYLES;
type InstantStyle = keyof typeof INSTANT_STYLES;

export interface DateFormatters {
  formatDate: (date: PlainDate, style?: DateStyle) => string;
  /** Formats `instant` in the IANA zone `timeZone`, or in the phone's zone if that is omitted. */
  formatInstant: (instant: Instant, style: InstantStyle, timeZone?: string) => string;
}

// Constructing an Intl.DateTimeFormat costs milliseconds on Hermes, too much for each list row.
const formatCache = new Map<string, Intl.DateTimeFormat>();

function getFormat(
  language: string,
  style: keyof typeof ALL_STYLES,
  timeZone?: string,
): Intl.DateTimeFormat {
  const cacheKey = [language, style, timeZone].join();
  const dateFormat =
    formatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(`${language}-US`, { ...ALL_STYLES[style], timeZone });
  formatCache.set(cacheKey, dateFormat);
  return dateFormat;
}

export function createDateFormatters(language: string): DateFormatters {
  return {
    formatDate: (date, style = "medium") =>
      getFormat(language, style, "UTC").format(toUtcDate(date)),
    formatInstant: (instant, style, timeZone) =>
      getFormat(language, style, timeZone).format(new Date(instant)),
  };
}

/** The calendar date of `instant` in the IANA zone `timeZone`, or in the phone's zone. */
export function getDateInZone(instant: Instant, timeZone?: string): PlainDate {
  // Time zone libraries read `timeZoneName: "longOffset"`, which is not dependable on Hermes.
  const dateText = getFormat("en", "numericDate", timeZone).format(new Date(instant));
  const [month, day, year] = dateText.split("/");
  return [year, month, day].join("-");
}

/** The wall-clock time of `instant` in the IANA zone `timeZone`, as "21:30:00". */
export function getTimeInZone(instant: Instant, timeZone: string): string {
  return getFormat("en", "numericTime", timeZone).format(new Date(instant));
}
