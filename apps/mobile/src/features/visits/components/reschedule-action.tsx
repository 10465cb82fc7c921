import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AppointmentRead } from "@/shared/api/generated";
import { Banner, Button } from "@/shared/components";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";

import { isChangeable } from "../lib/visit-status";
import { CallCenterButton } from "./call-center-button";

/** Inside 24 hours, the center's phone number takes the place of the button. */
export function RescheduleAction({ visit }: { visit: AppointmentRead }): ReactElement {
  const { t } = useTranslation("visits");
  const now = useCurrentMinute();
  const { id, accountId, center, startsAt } = visit;

  if (isChangeable(visit, now)) {
    return (
      <Button
        variant="secondary"
        icon={CalendarClock}
        label={t("visit.reschedule")}
        onPress={() => {
          router.navigate({ pathname: "/book-visit", params: { accountId, appointmentId: id } });
        }}
      />
    );
  }

  const phase = now < Date.parse(startsAt) ? "soon" : "started";
  return (
    <>
      <Banner
        tone="warning"
        title={t(`visit.${phase}Title`)}
        message={t(`visit.${phase}Message`, { center: center.name })}
      />
      <CallCenterButton phone={center.phone} />
    </>
  );
}
