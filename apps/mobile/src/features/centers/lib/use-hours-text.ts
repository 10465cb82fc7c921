import { useTranslation } from "react-i18next";

import { useFormatters } from "@/shared/lib/use-formatters";

import type { OpeningStatus, Period, WeekdayRange } from "./opening-hours";

const WEEKDAY_KEYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"] as const;

interface HoursText {
  describeStatus: (status: OpeningStatus) => string;
  describeWeekdays: (range: WeekdayRange) => string;
  describePeriods: (periods: Period[]) => string;
}

export function useHoursText(): HoursText {
  const { t } = useTranslation("centers");
  const { formatDate, formatInstant } = useFormatters();

  const formatTime = (time: string): string =>
    formatInstant(`2000-01-01T${time}Z`, "time", "UTC").replace(":00", "");

  return {
    describeStatus: (status) => {
      if (status.kind === "closed") return t("hours.closed");
      if (status.kind === "open")
        return t("hours.openUntil", { time: formatTime(status.closesAt) });
      const time = formatTime(status.opensAt);
      if (status.dayOffset === 0) return t("hours.opensToday", { time });
      if (status.dayOffset === 1) return t("hours.opensTomorrow", { time });
      return t("hours.opensOn", { time, date: formatDate(status.date, "shortWeekday") });
    },
    describeWeekdays: ({ firstWeekday, lastWeekday }) =>
      WEEKDAY_KEYS.filter((_, index) => [firstWeekday, lastWeekday].includes(index + 1))
        .map((key) => t(`weekdays.${key}`))
        .join("–"),
    describePeriods: (periods) =>
      periods
        .map(({ opensAt, closesAt }) => `${formatTime(opensAt)} – ${formatTime(closesAt)}`)
        .join("\n") || t("hours.closed"),
  };
}
