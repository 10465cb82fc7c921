import { useTranslation } from "react-i18next";

import { useTrainingSummary } from "@/features/training";
import { useAvailableSlot, useVisitText } from "@/features/visits";
import type { EnrollmentStep, ReminderSettings, SavedDetails } from "@/shared/api/generated";
import { useFormatters } from "@/shared/lib/use-formatters";

import type { Wizard } from "./use-wizard";

export interface ReviewRow {
  step: Exclude<EnrollmentStep, "review">;
  summary: string;
  isMissing?: boolean;
}

/** One row per step: what the client chose there, or what is still missing. */
export function useReviewRows(
  { center, draft, progress }: Wizard,
  details: SavedDetails | null,
  reminders: ReminderSettings,
): ReviewRow[] {
  const { t } = useTranslation(["enrollment", "common"]);
  const { formatDate } = useFormatters();
  const { describeReminders, formatVisitTime } = useVisitText();
  const slot = useAvailableSlot(center?.id, progress.slotId ?? undefined);
  const trainingSummary = useTrainingSummary(draft.accountId);

  function buildCheckedRow(step: ReviewRow["step"], summary: string): ReviewRow {
    const labels = draft.missingItems
      .filter((item) => item.step === step)
      .map(({ label }) => label);
    if (labels.length === 0) return { step, summary };
    return { step, summary: t("review.missing", { items: labels.join(", ") }), isMissing: true };
  }

  const personalDetails = [
    details?.legalName,
    details?.dob && t("review.dob", { date: formatDate(details.dob) }),
    t("review.licenceNumber", { number: details?.licenceNumber }),
    `${details?.addressLine}, ${details?.city}`,
  ];
  return [
    { step: "program", summary: t(`common:programTypes.${draft.programType}`) },
    buildCheckedRow("details", personalDetails.join("\n")),
    center
      ? { step: "location", summary: `${center.name}\n${center.addressText}` }
      : { step: "location", summary: t("review.missingCenter"), isMissing: true },
    center && slot
      ? { step: "slot", summary: formatVisitTime(slot.startsAt, center.timeZone) }
      : { step: "slot", summary: t("review.missingSlot"), isMissing: true },
    { step: "reminders", summary: describeReminders(reminders) },
    buildCheckedRow("forms", t("review.formsDone")),
    buildCheckedRow("documents", t("review.documentsDone")),
    {
      step: "training",
      summary: [trainingSummary, t("review.trainingHint")].filter(Boolean).join(" · "),
    },
  ];
}
