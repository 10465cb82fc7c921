import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentChecklist, useDocumentsComplete } from "@/features/documents";
import { FormList, useFormsComplete } from "@/features/forms";
import { TrainingList } from "@/features/training";

import { StepNote } from "../components/step-note";
import { ContinueOrSkipButton, StepScreen } from "../components/step-screen";
import type { Wizard } from "../lib/use-wizard";

const LISTS = { forms: FormList, documents: DocumentChecklist, training: TrainingList };

interface PaperworkStepProps {
  step: keyof typeof LISTS;
  wizard: Wizard;
}

export function PaperworkStep({ step, wizard }: PaperworkStepProps): ReactElement {
  const { t } = useTranslation("enrollment");
  const { accountId } = wizard.draft;
  const isCompleteByStep = {
    forms: useFormsComplete(accountId),
    documents: useDocumentsComplete(accountId),
    training: true,
  };
  const List = LISTS[step];

  return (
    <StepScreen
      step={step}
      wizard={wizard}
      title={t(`${step}.title`)}
      description={t(`${step}.description`)}
      footer={<ContinueOrSkipButton wizard={wizard} isComplete={isCompleteByStep[step]} />}
    >
      <List accountId={accountId} />
      {step === "documents" && <StepNote icon={LockKeyhole} text={t("documents.privacy")} />}
    </StepScreen>
  );
}
