import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Masks } from "react-native-mask-input";
import { z } from "zod";

import { FormTextField, HelpLine } from "@/shared/components";

import { buildDobSchema } from "../lib/schemas";
import type { SubmitResult } from "../lib/types";
import { useRequestForm } from "../lib/use-request-form";
import { FormScreen } from "./form-screen";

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
      <FormTextField
        control={requestForm.form.control}
        name="dob"
        label={t("fields.dob")}
        placeholder={t("fields.dobPlaceholder")}
        mask={Masks.DATE_MMDDYYYY}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={requestForm.submit}
      />
    </FormScreen>
  );
}
