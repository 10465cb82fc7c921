import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { HelpLine } from "@/shared/components";
import {
  buildDobSchema,
  DobField,
  FormScreen,
  type SubmitResult,
  useRequestForm,
} from "@/shared/forms";

interface DobFormProps {
  onSubmit: (values: { dob: string }) => SubmitResult;
}

export function DobForm({ onSubmit }: DobFormProps): ReactElement {
  const { t } = useTranslation("auth");
  const { t: commonT } = useTranslation();
  const requestForm = useRequestForm({
    schema: z.object({ dob: buildDobSchema(commonT) }),
    defaultValues: { dob: "" },
    onSubmit,
  });

  return (
    <FormScreen
      title={t("dob.title")}
      description={t("dob.description")}
      submitLabel={commonT("actions.continue")}
      requestForm={requestForm}
      alternative={requestForm.form.formState.errors.root ? null : <HelpLine />}
    >
      <DobField
        control={requestForm.form.control}
        name="dob"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={requestForm.submit}
      />
    </FormScreen>
  );
}
