import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import IdCard from "lucide-react-native/icons/id-card";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/shared/api/errors";
import { type ProgramType, useListFeesQuery } from "@/shared/api/generated";
import { Banner, Button, OptionCard, RadioGroup } from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { PROGRAM_ICONS } from "@/shared/lib/program-icons";

import { StepNote } from "../components/step-note";
import { StepScreen, useContinueLabel } from "../components/step-screen";
import { useChooseProgramMutation } from "../lib/enrollment-api";
import type { Wizard } from "../lib/use-wizard";

const PROGRAM_TYPES = ["interlock", "mobile", "checkin"] as const;

export function ProgramStep({ wizard }: { wizard?: Wizard }): ReactElement {
  const { t } = useTranslation(["enrollment", "common"]);
  const [programType, setProgramType] = useState(wizard?.draft.programType);
  const [chooseProgram, { error }] = useChooseProgramMutation();
  const fees = useListFeesQuery().data?.items;
  const getErrorMessage = useErrorMessage();
  const continueLabel = useContinueLabel(wizard);

  function describeFees(type: ProgramType): string | undefined {
    const fee = fees?.find((item) => item.programType === type);
    if (!fee) return undefined;
    const monthlyFee = t("program.monthlyFee", { amount: formatMoney(fee.monthlyCents) });
    const firstFee = t(`program.firstFee.${type}`, { amount: formatMoney(fee.installationCents) });
    return fee.installationCents > 0 ? `${monthlyFee} · ${firstFee}` : monthlyFee;
  }

  async function saveProgram(): Promise<void> {
    if (programType && programType !== wizard?.draft.programType) {
      const result = await chooseProgram({ programChoice: { programType } });
      if (result.error) return;
    }
    // A new draft starts on step 2 by itself.
    wizard?.completeStep();
  }

  return (
    <StepScreen
      step="program"
      wizard={wizard}
      title={t("program.title")}
      description={t("program.description")}
      footer={
        <>
          {error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null}
          <Button label={continueLabel} isDisabled={!programType} onPress={saveProgram} />
          <Button
            variant="text"
            label={t("program.haveAccount")}
            onPress={() => router.navigate("/link-account")}
          />
        </>
      }
    >
      <RadioGroup label={t("program.title")} className="gap-3">
        {PROGRAM_TYPES.map((type) => (
          <OptionCard
            key={type}
            icon={PROGRAM_ICONS[type]}
            title={t(`common:programTypes.${type}`)}
            description={t(`program.descriptions.${type}`)}
            detail={describeFees(type)}
            isSelected={type === programType}
            onPress={() => setProgramType(type)}
          />
        ))}
      </RadioGroup>
      <StepNote icon={IdCard} text={t("program.whatYouNeed")} />
      <StepNote icon={Bookmark} text={t("program.progressSaved")} />
    </StepScreen>
  );
}
