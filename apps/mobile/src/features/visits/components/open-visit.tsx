import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  type AccountRead,
  type AppointmentRead,
  useUpdateAppointmentRemindersMutation,
} from "@/shared/api/generated";
import { Banner, Button, ListRow } from "@/shared/components";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { useCancelVisit } from "../lib/use-cancel-visit";
import { isChangeable } from "../lib/visit-status";
import { CallCenterButton } from "./call-center-button";
import { RemindersRow } from "./reminders-row";
import { VisitDetails } from "./visit-details";

interface OpenVisitProps {
  visit: AppointmentRead;
  account: AccountRead;
}

export function OpenVisit({ visit, account }: OpenVisitProps): ReactElement {
  const { t } = useTranslation("visits");
  const isOnline = useIsOnline();
  const cancelVisit = useCancelVisit(visit, account);
  const [updateReminders] = useUpdateAppointmentRemindersMutation();

  return (
    <VisitDetails visit={visit} cardFooter={<RescheduleAction visit={visit} />}>
      <RemindersRow
        value={visit}
        onSave={(reminderSettings) =>
          updateReminders({ appointmentId: visit.id, reminderSettings })
        }
      />
      <ListRow
        icon={CalendarX}
        title={t("visit.cancel")}
        subtitle={t(isOnline ? "visit.cancelHint" : "cancel.offline")}
        isDestructive
        isDisabled={!isOnline}
        onPress={cancelVisit}
      />
    </VisitDetails>
  );
}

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
