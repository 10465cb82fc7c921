import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AppointmentStatus } from "@/shared/api/generated";
import { Badge, type Tone } from "@/shared/components";

const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  booked: "success",
  rescheduled: "success",
  cancelled: "neutral",
  completed: "neutral",
  no_show: "warning",
};

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactElement {
  const { t } = useTranslation("visits");
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
