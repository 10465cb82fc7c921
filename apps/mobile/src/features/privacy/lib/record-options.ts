import type { TFunction } from "i18next";
import { z } from "zod/v3";

import type { DownloadProgramRecordApiArg } from "@/shared/api/generated";
import { LANGUAGES } from "@/shared/i18n/language";
import { addCalendarDays, parseTypedDate, type PlainDate } from "@/shared/lib/plain-date";

export const PERIODS = ["all", "last30Days", "last90Days", "custom"] as const;

const DAY_COUNTS = { last30Days: 30, last90Days: 90 };

const valuesSchema = z.object({
  period: z.enum(PERIODS),
  startsOn: z.string(),
  endsOn: z.string(),
  includeNotes: z.boolean(),
  language: z.enum(LANGUAGES),
});

export type RecordValues = z.infer<typeof valuesSchema>;
export type RecordOptions = Omit<DownloadProgramRecordApiArg, "accountId">;

/** Turns the form's values into query parameters. The server fills in a date that is left out. */
export function buildRecordSchema(
  t: TFunction,
  today: PlainDate,
): z.ZodType<RecordOptions, z.ZodTypeDef, RecordValues> {
  return valuesSchema.transform(({ period, startsOn, endsOn, ...options }, context) => {
    if (period === "all") return options;
    if (period !== "custom")
      return { ...options, startsOn: addCalendarDays(today, 1 - DAY_COUNTS[period]) };

    const dates = { startsOn: parseTypedDate(startsOn), endsOn: parseTypedDate(endsOn) };
    for (const [name, date] of Object.entries(dates)) {
      if (date === null)
        context.addIssue({ code: "custom", path: [name], message: t("validation.date") });
    }
    return { ...options, ...dates };
  });
}
