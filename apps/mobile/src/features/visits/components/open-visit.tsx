import CalendarX from "lucide-react-native/icons/calendar-x";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  type AccountRead,
  type AppointmentRead,
  useUpdateAppointmentRemindersMutation,
} from "@/shared/api/generated";
import { ListRow } from "@/shared/components";
import { callPhone, formatPhone } from "@/shared/lib/phone";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { useCancelVisit } from "../lib/use-cancel-visit";
import { isChangeable } from "../lib/visit-status";
import { RemindersRow } from "./reminders-row";
import { RescheduleAction } from "./reschedule-action";
import { VisitDetails } from "./visit-details";

interface OpenVisitProps {
  visit: AppointmentRead;
  account: AccountRead;
}

export function OpenVisit({ visit, account }: OpenVisitProps): ReactElement {
  const { t } = useTranslation("visits");
  const isOnline = useIsOnline();
  const canChange = isChangeable(visit, useCurrentMinute());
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
      {canChange && (
        <ListRow
          icon={Phone}
          title={t("visit.call", { center: visit.center.name })}
          subtitle={formatPhone(visit.center.phone)}
          onPress={() => callPhone(visit.center.phone)}
        />
      )}
      <ListRow
        icon={CalendarX}
        title={t("visit.cancel")}
        subtitle={t(canChange && isOnline ? "visit.cancelHint" : "visit.cancelByPhoneHint")}
        isDestructive
        onPress={cancelVisit}
      />
    </VisitDetails>
  );
}
