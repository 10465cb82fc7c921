import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FormRead } from "@/shared/api/generated";
import { Banner } from "@/shared/components";
import { useFormatters } from "@/shared/lib/use-formatters";

/** Says when the form was submitted. It renders nothing before that. */
export function SubmissionBanner({ definition }: { definition: FormRead }): ReactElement | null {
  const { t } = useTranslation("forms");
  const { formatInstant } = useFormatters();
  const { submittedAt, version, isEditable } = definition;
  if (!submittedAt) return null;

  const time = formatInstant(submittedAt, "dateTimeWithZone");
  return (
    <Banner
      tone="success"
      icon={Check}
      message={isEditable ? t("correctable", { time }) : t("record", { version, time })}
    />
  );
}
