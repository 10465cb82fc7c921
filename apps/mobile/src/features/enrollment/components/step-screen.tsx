import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { EnrollmentStep } from "@/shared/api/generated";
import { Button, PageHeading, Screen, useAnnouncement } from "@/shared/components";
import { useStepBack } from "@/shared/lib/use-step-back";

import { STEPS } from "../lib/steps";
import type { Wizard } from "../lib/use-wizard";
import { ExitButton } from "./exit-button";

interface StepScreenProps extends PropsWithChildren {
  step: EnrollmentStep;
  /** Absent on step 1 until the draft exists. */
  wizard: Wizard | undefined;
  title?: string;
  description?: string;
  footer?: ReactNode;
  onBack?: () => void;
}

export function StepScreen({
  step,
  wizard,
  title,
  description,
  footer,
  onBack = wizard?.leaveStep,
  children,
}: StepScreenProps): ReactElement {
  const { t } = useTranslation("enrollment");
  const stepNumber = STEPS.indexOf(step) + 1;
  const stepLabel = t("stepCount", { step: stepNumber, stepCount: STEPS.length });
  useStepBack(onBack);
  // All steps share one route, so a screen reader notices no change of screen.
  useAnnouncement([stepLabel, title].filter(Boolean).join(". "));

  return (
    <Screen
      title={stepLabel}
      progress={stepNumber / STEPS.length}
      leading={onBack ? "back" : "none"}
      onLeadingPress={onBack}
      headerRight={<ExitButton hasDraft={wizard !== undefined} />}
      footer={footer}
    >
      {title ? <PageHeading title={title} description={description} /> : null}
      {children}
    </Screen>
  );
}

/** "Continue", or "Save and review" on a step that Review opened. */
export function useContinueLabel(wizard: Wizard | undefined): string {
  const { t } = useTranslation(["enrollment", "common"]);
  return wizard?.isEditing ? t("backToReview") : t("common:actions.continue");
}

interface SkippableButtonProps {
  wizard: Wizard;
  isComplete: boolean;
}

/** Review names whatever is skipped, so an unfinished step blocks nothing. */
export function ContinueOrSkipButton({ wizard, isComplete }: SkippableButtonProps): ReactElement {
  const { t } = useTranslation("enrollment");
  const continueLabel = useContinueLabel(wizard);
  return (
    <Button
      variant={isComplete ? "primary" : "secondary"}
      label={isComplete ? continueLabel : t("later")}
      onPress={() => wizard.completeStep()}
    />
  );
}
