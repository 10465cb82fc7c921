import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CenterPicker } from "@/features/centers";
import {
  ReminderFields,
  SlotPicker,
  useAvailableSlot,
  useDefaultReminders,
} from "@/features/visits";
import type { CenterSummary } from "@/shared/api/generated";
import { Banner, Button } from "@/shared/components";

import { StepNote } from "../components/step-note";
import { StepScreen, useContinueLabel } from "../components/step-screen";
import type { Wizard } from "../lib/use-wizard";

interface LocationStepProps {
  wizard: Wizard;
  zipCode: string | undefined;
}

export function LocationStep({ wizard, zipCode }: LocationStepProps): ReactElement {
  const { t } = useTranslation("enrollment");
  const [center, setCenter] = useState(wizard.center);
  const continueLabel = useContinueLabel(wizard);

  return (
    <StepScreen
      step="location"
      wizard={wizard}
      title={t("location.title")}
      footer={
        <Button
          label={center ? t("location.continueWith", { center: center.name }) : continueLabel}
          isDisabled={!center}
          onPress={() => wizard.completeStep({ center })}
        />
      }
    >
      <CenterPicker
        service="install"
        initialZipCode={zipCode}
        selectedId={center?.id}
        onSelect={setCenter}
      />
    </StepScreen>
  );
}

interface SlotStepProps {
  wizard: Wizard;
  center: CenterSummary;
  /** Why the submission sent the client back here. */
  refusalMessage: string | undefined;
}

export function SlotStep({ wizard, center, refusalMessage }: SlotStepProps): ReactElement {
  const { t } = useTranslation("enrollment");
  const [slotId, setSlotId] = useState(wizard.progress.slotId ?? undefined);
  const slot = useAvailableSlot(center.id, slotId);
  const continueLabel = useContinueLabel(wizard);

  return (
    <StepScreen
      step="slot"
      wizard={wizard}
      title={t("slot.title")}
      footer={
        <Button
          label={continueLabel}
          isDisabled={!slot}
          onPress={() => wizard.completeStep({ slotId })}
        />
      }
    >
      {refusalMessage && !slot ? <Banner tone="warning" message={refusalMessage} /> : null}
      <SlotPicker center={center} slotId={slotId} onChange={setSlotId} />
      {slot && <StepNote icon={CalendarClock} text={t("slot.notReserved")} />}
    </StepScreen>
  );
}

export function RemindersStep({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation("enrollment");
  const defaultReminders = useDefaultReminders();
  const [chosenReminders, setChosenReminders] = useState(wizard.progress.reminders);
  const reminders = chosenReminders ?? defaultReminders;
  const continueLabel = useContinueLabel(wizard);

  return (
    <StepScreen
      step="reminders"
      wizard={wizard}
      title={t("reminders.title")}
      description={t("reminders.description")}
      footer={<Button label={continueLabel} onPress={() => wizard.completeStep({ reminders })} />}
    >
      <ReminderFields value={reminders} onChange={setChosenReminders} />
    </StepScreen>
  );
}
