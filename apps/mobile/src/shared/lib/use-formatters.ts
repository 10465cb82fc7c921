import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createDateFormatters, type DateFormatters } from "./date-format";

const TIME_ZONE_NAME_KEYS = [
  [/New_York|Detroit|Louisville|Kentucky|Indianapolis|Indiana\/(?!Knox|Tell_City)/, "eastern"],
  [/Chicago|Menominee|North_Dakota|Indiana/, "central"],
  [/Denver|Boise/, "mountain"],
  [/Phoenix/, "arizona"],
  [/Los_Angeles/, "pacific"],
  [/Anchorage|Juneau|Sitka|Nome|Yakutat|Metlakatla/, "alaska"],
  [/Honolulu/, "hawaii"],
  [/Puerto_Rico|St_Thomas/, "atlantic"],
] as const;

interface Formatters extends DateFormatters {
  /** Names an IANA zone as clients know it: "America/Chicago" is "Central Time". */
  formatTimeZone: (timeZone: string) => string;
}

/** Date and time formatters in the app's current language. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();

  return useMemo(
    () => ({
      ...createDateFormatters(i18n.language),
      // Hermes has no dependable `timeZoneName: "longGeneric"`.
      formatTimeZone: (timeZone) => {
        const nameKey = TIME_ZONE_NAME_KEYS.find(([pattern]) => pattern.test(timeZone))?.[1];
        return nameKey ? t(`timeZones.${nameKey}`) : timeZone;
      },
    }),
    [t, i18n.language],
  );
}
