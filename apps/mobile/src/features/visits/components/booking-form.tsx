import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ApiError } from "@/shared/api/errors";
import type {
  AccountRead,
  AppointmentRead,
  CenterSummary,
  ReminderSettings,
  VisitKind,
} from "@/shared/api/generated";
import { Banner, haptics, ListRow, Screen } from "@/shared/components";

import { useSubmitBooking } from "../lib/use-submit-booking";
import { useVisitText } from "../lib/use-visit-text";
import { getVisitNameKey } from "../lib/visit-kinds";
import { BookingFooter } from "./booking-footer";
import { CenterStep } from "./center-step";
import { RemindersRow } from "./reminders-row";
import { SlotPicker } from "./slot-picker";
import { VisitFeeRow } from "./visit-fee-row";

interface BookingFormProps {
  account: AccountRead;
  kind: VisitKind;
  /** The visit to move. Without it, the form books a new one. */
  movedVisit: AppointmentRead | undefined;
  initialCenter: CenterSummary | undefined;
  initialSlotId: string | undefined;
  initialReminders: ReminderSettings;
  onBooked: (visit: AppointmentRead) => void;
}

export function BookingForm({
  account,
  kind,
  movedVisit,
  initialCenter,
  initialSlotId,
  initialReminders,
  onBooked,
}: BookingFormProps): ReactElement {
  const { t } = useTranslation("visits");
  const { formatVisitTime } = useVisitText();
  const submitBooking = useSubmitBooking(movedVisit?.id);
  const [chosenCenter, setChosenCenter] = useState<CenterSummary>();
  const [isChoosingCenter, setIsChoosingCenter] = useState(false);
  const [slotId, setSlotId] = useState(initialSlotId);
  const [chosenReminders, setChosenReminders] = useState<ReminderSettings>();
  const [error, setError] = useState<ApiError>();

  // The initial values may come from the cache, so a fresh response replaces them until a choice.
  const center = chosenCenter ?? initialCenter;
  const reminders = chosenReminders ?? initialReminders;
  const title = movedVisit
    ? t("visit.reschedule")
    : t(`bookActions.${getVisitNameKey({ kind, programType: account.programType })}`);

  function selectSlot(nextSlotId: string | undefined): void {
    setSlotId(nextSlotId);
    setError(undefined);
  }

  async function bookSlot(id: string): Promise<void> {
    setError(undefined);
    const result = await submitBooking({ accountId: account.id, kind, slotId: id, ...reminders });
    if (result.data) {
      onBooked(result.data);
      return;
    }
    haptics.playError();
    setError(result.error);
  }

  if (!center || isChoosingCenter) {
    return (
      <CenterStep
        title={title}
        kind={kind}
        currentCenter={center}
        onChoose={(nextCenter) => {
          if (nextCenter.id !== center?.id) selectSlot(undefined);
          setChosenCenter(nextCenter);
          setIsChoosingCenter(false);
        }}
      />
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <BookingFooter
          center={center}
          slotId={slotId}
          movedVisit={movedVisit}
          error={error}
          onSubmit={bookSlot}
        />
      }
    >
      <View className="gap-2">
        {movedVisit && (
          <Banner
            tone="primary"
            message={t("booking.current", {
              time: formatVisitTime(movedVisit.startsAt, movedVisit.center.timeZone),
            })}
          />
        )}
        <ListRow
          icon={MapPin}
          title={center.name}
          subtitle={center.addressText}
          actionLabel={t("booking.change")}
          onPress={() => {
            setIsChoosingCenter(true);
          }}
        />
      </View>
      <SlotPicker
        center={center}
        slotId={slotId}
        lockoutOn={account.lockoutOn}
        isCenterNameHidden
        onChange={selectSlot}
      />
      {!movedVisit && (
        <View>
          <RemindersRow
            value={reminders}
            onSave={(settings) => {
              setChosenReminders(settings);
              return undefined;
            }}
          />
          <VisitFeeRow kind={kind} programType={account.programType} />
        </View>
      )}
    </Screen>
  );
}
