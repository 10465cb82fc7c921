import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PushPrompt } from "@/features/inbox";
import type { AppointmentRead } from "@/shared/api/generated";
import { Button, goBack, ResultView, Screen, Text } from "@/shared/components";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";

import { isChangeable } from "../lib/visit-status";
import { VisitDetails } from "./visit-details";

export function BookingResult({ visit }: { visit: AppointmentRead }): ReactElement {
  const { t } = useTranslation(["visits", "common"]);
  const now = useCurrentMinute();

  return (
    <Screen leading="close" footer={<Button label={t("common:actions.done")} onPress={goBack} />}>
      <ResultView
        status="success"
        title={t(visit.status === "rescheduled" ? "booking.moved" : "booking.booked")}
        message={
          isChangeable(visit, now)
            ? t("booking.changeable")
            : t("visit.soonMessage", { center: visit.center.name })
        }
      >
        <VisitDetails visit={visit} />
        {visit.status === "rescheduled" && (
          <Text variant="label" tone="secondary">
            {t("booking.calendarNotice")}
          </Text>
        )}
        <PushPrompt />
      </ResultView>
    </Screen>
  );
}
