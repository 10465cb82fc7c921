import { type ReactElement, useState } from "react";

import type { DraftRead, EnrollmentRead, EnrollmentResult } from "@/shared/api/generated";

import { useWizard } from "../lib/use-wizard";
import { DetailsStep } from "../steps/details-step";
import { PaperworkStep } from "../steps/paperwork-step";
import { ProgramStep } from "../steps/program-step";
import { ReviewStep } from "../steps/review-step";
import { LocationStep, RemindersStep, SlotStep } from "../steps/visit-steps";

interface WizardStepsProps {
  enrollment: EnrollmentRead;
  draft: DraftRead;
  onSubmitted: (result: EnrollmentResult) => void;
}

export function WizardSteps({ enrollment, draft, onSubmitted }: WizardStepsProps): ReactElement {
  const wizard = useWizard(draft);
  const [slotRefusal, setSlotRefusal] = useState<string>();
  const { step } = wizard.progress;

  if (step === "slot" && wizard.center) {
    return <SlotStep wizard={wizard} center={wizard.center} refusalMessage={slotRefusal} />;
  }
  switch (step) {
    case "program":
      return <ProgramStep wizard={wizard} />;
    case "details":
      return <DetailsStep wizard={wizard} enrollment={enrollment} />;
    case "location":
    case "slot":
      return <LocationStep wizard={wizard} zipCode={enrollment.details?.postcode ?? undefined} />;
    case "reminders":
      return <RemindersStep wizard={wizard} />;
    case "forms":
    case "documents":
    case "training":
      return <PaperworkStep key={step} step={step} wizard={wizard} />;
    case "review":
      return (
        <ReviewStep
          wizard={wizard}
          details={enrollment.details}
          onSubmitted={onSubmitted}
          onSlotRefused={(message) => {
            setSlotRefusal(message);
            wizard.editStep("slot");
          }}
        />
      );
  }
}
