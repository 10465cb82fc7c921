import { useState } from "react";

import {
  api,
  type CenterSummary,
  type DraftRead,
  type EnrollmentProgress,
  type EnrollmentStep,
} from "@/shared/api/generated";
import { goBack } from "@/shared/components";
import { useOutbox } from "@/shared/store/use-outbox";

import { PROGRESS_REPLACE_KEY } from "./local-input";
import { getAdjacentStep } from "./steps";

type Choices = Partial<Pick<EnrollmentProgress, "slotId" | "reminders">> & {
  center?: CenterSummary;
};

export interface Wizard {
  draft: DraftRead;
  progress: EnrollmentProgress;
  center: CenterSummary | undefined;
  /** True on a step that Review opened, which returns there. */
  isEditing: boolean;
  /** Saves the step's `choices` and moves on. */
  completeStep: (choices?: Choices) => void;
  editStep: (step: EnrollmentStep) => void;
  leaveStep: () => void;
}

/** Moves between steps at once, and saves each move through the outbox, so offline too. */
export function useWizard(draft: DraftRead): Wizard {
  const outbox = useOutbox(api.endpoints.saveEnrollmentProgress);
  // Set by the first move. From then on a late response cannot take the client back a step.
  const [latestProgress, setLatestProgress] = useState<EnrollmentProgress>();
  const [chosenCenter, setChosenCenter] = useState(draft.center ?? undefined);
  const [isEditing, setIsEditing] = useState(false);

  const unsentProgress = outbox.items
    .map(({ args }) => args.enrollmentProgress)
    .findLast(({ accountId }) => accountId === draft.accountId);
  const { accountId, step, centerId, slotId, reminders } =
    latestProgress ?? unsentProgress ?? draft;
  const progress = { accountId, step, centerId, slotId, reminders };

  function saveProgress(changes: Partial<EnrollmentProgress>): void {
    const enrollmentProgress = { ...progress, ...changes };
    setLatestProgress(enrollmentProgress);
    outbox.enqueue({ enrollmentProgress }, { replaceKey: PROGRESS_REPLACE_KEY });
  }

  function completeStep({ center, ...choices }: Choices = {}): void {
    if (center && center.id !== centerId) {
      setChosenCenter(center);
      saveProgress({ centerId: center.id, slotId: null, step: "slot" });
      return;
    }
    saveProgress({ ...choices, step: isEditing ? "review" : (getAdjacentStep(step, 1) ?? step) });
    setIsEditing(false);
  }

  function leaveStep(): void {
    const previousStep = isEditing ? "review" : getAdjacentStep(step, -1);
    setIsEditing(false);
    if (previousStep) saveProgress({ step: previousStep });
    else goBack();
  }

  return {
    draft,
    progress,
    center: [chosenCenter, draft.center ?? undefined].find((center) => center?.id === centerId),
    isEditing,
    completeStep,
    leaveStep,
    editStep(editedStep) {
      setIsEditing(true);
      saveProgress({ step: editedStep });
    },
  };
}
