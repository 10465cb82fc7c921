import { useTranslation } from "react-i18next";

import type { ReminderSettings } from "@/shared/api/generated";
import { getDateInZone, type Instant } from "@/shared/lib/date-format";
import { countDaysBetween } from "@/shared/lib/plain-date";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useFormatters } from "@/shared/lib/use-formatters";

import { capitalize } from "./capitalize";
import { getVisitNameKey, type VisitType } from "./visit-kinds";

const NO_BREAK_SPACE = "\u00a0";

interface VisitText {
  /** "Calibration"; the first visit is "Installation", "Pickup" or "Intake". */
  getVisitTitle: (visit: VisitType) => string;
  /** "Tomorrow at 9:30 AM CST" or "Thu, Jan 14 at 9:30 AM CST", in the center's `timeZone`. */
  formatVisitTime: (startsAt: Instant, timeZone: string) => string;
  /** "Email, Text · 24 and 2 hours before" */
  describeReminders: (settings: ReminderSettings) => string;
}

export function useVisitText(): VisitText {
  const { t } = useTranslation("visits");
  const { formatInstant } = useFormatters();
  const now = useCurrentMinute();

  return {
    getVisitTitle: (visit) => t(`titles.${getVisitNameKey(visit)}`),

    formatVisitTime(startsAt, timeZone) {
      const today = getDateInZone(now, timeZone);
      const dayCount = countDaysBetween(today, getDateInZone(startsAt, timeZone));
      const time = formatInstant(startsAt, "timeWithZone", timeZone).replaceAll(
        " ",
        NO_BREAK_SPACE,
      );
      if (dayCount === 0) return t("time.today", { time });
      if (dayCount === 1) return t("time.tomorrow", { time });
      const date = capitalize(formatInstant(startsAt, "shortWeekday", timeZone));
      return t("time.later", { date, time });
    },

    describeReminders({ reminderChannels, reminderLeads }) {
      const [hours] = reminderLeads;
      if (reminderChannels.length === 0 || hours === undefined) return t("reminders.off");
      const channels = reminderChannels.map((channel) => t(`reminders.channels.${channel}`));
      const leads =
        reminderLeads.length > 1 ? t("reminders.bothLeads") : t("reminders.lead", { hours });
      return `${channels.join(", ")} · ${leads}`;
    },
  };
}
