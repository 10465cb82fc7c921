import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type ApiError, useErrorMessage } from "@/shared/api/errors";
import type { AppointmentRead, CenterSummary } from "@/shared/api/generated";
import { Banner, Button, OfflineLine, Text } from "@/shared/components";
import { useCurrentMinute } from "@/shared/lib/use-current-minute";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { useAvailableSlot } from "../lib/use-available-slot";
import { useVisitText } from "../lib/use-visit-text";

const CHANGE_CUTOFF_MS = 24 * 60 * 60 * 1000;

interface BookingFooterProps {
  center: CenterSummary;
  slotId: string | undefined;
  movedVisit: AppointmentRead | undefined;
  error: ApiError | undefined;
  onSubmit: (slotId: string) => Promise<void>;
}

export function BookingFooter({
  center,
  slotId,
  movedVisit,
  error,
  onSubmit,
}: BookingFooterProps): ReactElement {
  const { t } = useTranslation("visits");
  const { formatVisitTime } = useVisitText();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const isCurrentSlot = movedVisit !== undefined && slotId === movedVisit.slotId;
  const slot = useAvailableSlot(center.id, isCurrentSlot ? undefined : slotId);
  const prompt = t(isCurrentSlot ? "booking.currentTime" : "booking.pickTime");
  const time = slot && formatVisitTime(slot.startsAt, center.timeZone);

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <OfflineLine message={t("booking.offline")} />
      {slot && Date.parse(slot.startsAt) - now < CHANGE_CUTOFF_MS && (
        <Text variant="label" tone="secondary" className="text-center">
          {t("booking.finalNotice")}
        </Text>
      )}
      <Button
        label={time ? t(movedVisit ? "booking.move" : "booking.book", { time }) : prompt}
        isDisabled={!slot || !isOnline}
        onPress={() => slot && onSubmit(slot.id)}
      />
    </>
  );
}
