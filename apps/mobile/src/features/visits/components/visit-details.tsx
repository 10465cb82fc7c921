import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Navigation from "lucide-react-native/icons/navigation";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openDirections } from "@/features/centers";
import { useAdapters } from "@/shared/adapters/adapters";
import type { AppointmentRead } from "@/shared/api/generated";
import { Card, DateTile, ListRow, Text, useIsLargeText, useToast } from "@/shared/components";
import { getDateInZone } from "@/shared/lib/date-format";
import { toUtcDate } from "@/shared/lib/plain-date";
import { useFormatters } from "@/shared/lib/use-formatters";

import { useVisitText } from "../lib/use-visit-text";
import { StatusBadge } from "./status-badge";

const MILLISECONDS_PER_MINUTE = 60_000;

interface VisitDetailsProps extends PropsWithChildren {
  visit: AppointmentRead;
  cardFooter?: ReactNode;
}

/** When and where `visit` is, with directions and "Add to calendar". `children` are more rows. */
export function VisitDetails({ visit, cardFooter, children }: VisitDetailsProps): ReactElement {
  const { t } = useTranslation("visits");
  const { formatDate } = useFormatters();
  const { formatVisitTime, getVisitTitle } = useVisitText();
  const isLargeText = useIsLargeText();
  const { center, startsAt } = visit;
  const date = getDateInZone(startsAt, center.timeZone);

  return (
    <View>
      <Card className="mb-1 gap-4">
        <View className="flex-row items-center gap-3">
          {!isLargeText && (
            <DateTile
              month={formatDate(date, "shortMonth")}
              day={String(toUtcDate(date).getUTCDate())}
            />
          )}
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="section">{getVisitTitle(visit)}</Text>
              <StatusBadge status={visit.status} />
            </View>
            <Text variant="bodyMedium">{formatVisitTime(startsAt, center.timeZone)}</Text>
            <Text variant="label" tone="secondary">
              {[center.name, t("picker.duration", { minutes: visit.durationMin })].join(" · ")}
            </Text>
          </View>
        </View>
        {cardFooter}
      </Card>
      <ListRow
        icon={Navigation}
        title={t("visit.directions")}
        subtitle={center.addressText}
        onPress={() => {
          openDirections(center);
        }}
      />
      <AddToCalendarRow visit={visit} />
      {children}
    </View>
  );
}

function AddToCalendarRow({ visit }: { visit: AppointmentRead }): ReactElement {
  const { t } = useTranslation("visits");
  const { calendar } = useAdapters();
  const toast = useToast();

  async function addToCalendar(): Promise<void> {
    const startDate = new Date(visit.startsAt);
    // Calendars are often shared, so the event names neither the service nor the center.
    const event = {
      title: t("calendar.eventTitle"),
      location: visit.center.addressText,
      startDate,
      endDate: new Date(startDate.getTime() + visit.durationMin * MILLISECONDS_PER_MINUTE),
      timeZone: visit.center.timeZone,
    };
    const result = await calendar.addEvent(event).catch(() => "failed" as const);
    if (result === "saved") toast.showSuccess(t("calendar.saved"));
    else if (result !== "closed") toast.showError(t(`calendar.${result}`));
  }

  return (
    <ListRow
      icon={CalendarPlus}
      title={t("calendar.add")}
      subtitle={t("calendar.hint")}
      onPress={addToCalendar}
    />
  );
}
