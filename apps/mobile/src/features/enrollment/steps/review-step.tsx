import Check from "lucide-react-native/icons/check";
import CirclePlay from "lucide-react-native/icons/circle-play";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDefaultReminders, useVisitText } from "@/features/visits";
import { getErrorCode, useErrorMessage } from "@/shared/api/errors";
import {
  type EnrollmentResult,
  type ProgramType,
  type SavedDetails,
  useListFeesQuery,
} from "@/shared/api/generated";
import { useIdempotentRequest } from "@/shared/api/idempotency";
import {
  Banner,
  Button,
  HelpLine,
  KeyValueRow,
  ListRow,
  OfflineLine,
  Section,
} from "@/shared/components";
import { formatMoney } from "@/shared/lib/money";
import { useIsOnline } from "@/shared/lib/use-is-online";

import { StepScreen } from "../components/step-screen";
import { useSubmitEnrollmentMutation } from "../lib/enrollment-api";
import { type ReviewRow, useReviewRows } from "../lib/use-review-rows";
import type { Wizard } from "../lib/use-wizard";

const SLOT_REFUSAL_CODES = ["slot_just_taken", "slot_too_soon", "slot_closed"];

interface ReviewStepProps {
  wizard: Wizard;
  details: SavedDetails | null;
  onSlotRefused: (message: string) => void;
  onSubmitted: (result: EnrollmentResult) => void;
}

export function ReviewStep({
  wizard,
  details,
  onSlotRefused,
  onSubmitted,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation("enrollment");
  const { accountId, slotId } = wizard.progress;
  const defaultReminders = useDefaultReminders();
  const reminders = wizard.progress.reminders ?? defaultReminders;
  const rows = useReviewRows(wizard, details, reminders);
  const isOnline = useIsOnline();
  const sendIdempotently = useIdempotentRequest();
  const [submitEnrollment] = useSubmitEnrollmentMutation();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendEnrollment(): Promise<void> {
    if (!slotId) return;
    setErrorMessage(undefined);
    const enrollmentSubmission = { accountId, slotId, ...reminders };
    const { data, error } = await sendIdempotently(`enrollment:${accountId}`, (key) =>
      submitEnrollment({ "Idempotency-Key": key, enrollmentSubmission }),
    );
    if (data) onSubmitted(data);
    else if (SLOT_REFUSAL_CODES.includes(getErrorCode(error) ?? ""))
      onSlotRefused(getErrorMessage(error));
    else setErrorMessage(getErrorMessage(error));
  }

  const missingRow = rows.find(({ isMissing }) => isMissing);
  return (
    <StepScreen
      step="review"
      wizard={wizard}
      title={t("review.title")}
      description={t("review.description")}
      footer={
        <>
          {errorMessage ? (
            <>
              <Banner tone="danger" message={errorMessage} />
              <HelpLine />
            </>
          ) : null}
          <OfflineLine message={t("review.offline")} />
          {missingRow && isOnline && (
            <Button
              variant="text"
              label={t("review.addMissing")}
              onPress={() => wizard.editStep(missingRow.step)}
            />
          )}
          <Button
            label={t("review.submit")}
            isDisabled={!isOnline || missingRow !== undefined}
            onPress={sendEnrollment}
          />
        </>
      }
    >
      <Section>
        {rows.map((row) => (
          <StepRow key={row.step} row={row} onPress={() => wizard.editStep(row.step)} />
        ))}
      </Section>
      <FeeSummary programType={wizard.draft.programType} />
    </StepScreen>
  );
}

function StepRow({ row, onPress }: { row: ReviewRow; onPress: () => void }): ReactElement {
  const { t } = useTranslation(["enrollment", "common"]);
  const rowProps = { title: t(`review.steps.${row.step}`), subtitle: row.summary, onPress };

  if (row.isMissing) {
    return (
      <ListRow {...rowProps} icon={TriangleAlert} tone="warning" actionLabel={t("review.add")} />
    );
  }
  if (row.step === "training") return <ListRow {...rowProps} icon={CirclePlay} />;
  return (
    <ListRow {...rowProps} icon={Check} tone="success" actionLabel={t("common:actions.edit")} />
  );
}

function FeeSummary({ programType }: { programType: ProgramType }): ReactElement | null {
  const { t } = useTranslation("enrollment");
  const { getVisitTitle } = useVisitText();
  const fee = useListFeesQuery().data?.items.find((item) => item.programType === programType);
  if (!fee) return null;

  return (
    <Section title={t("review.feesTitle")}>
      <KeyValueRow
        label={getVisitTitle({ kind: "install", programType })}
        value={formatMoney(fee.installationCents)}
      />
      <KeyValueRow label={t("review.monthlyFee")} value={formatMoney(fee.monthlyCents)} />
    </Section>
  );
}
