import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { FormScreen, type SubmitResult, useRequestForm } from "@/shared/forms";

import { buildNewPasswordSchema } from "../lib/schemas";
import { NewPasswordField } from "./new-password-field";

interface NewPasswordFormProps {
  title: string;
  description: string;
  submitLabel: string;
  onSubmit: (values: { newPassword: string }) => SubmitResult;
}

/** A screen whose only field is a new password. */
export function NewPasswordForm({ onSubmit, ...screenProps }: NewPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const requestForm = useRequestForm({
    schema: z.object({ newPassword: buildNewPasswordSchema(t) }),
    defaultValues: { newPassword: "" },
    onSubmit,
  });

  return (
    <FormScreen {...screenProps} requestForm={requestForm}>
      <NewPasswordField
        control={requestForm.form.control}
        name="newPassword"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={requestForm.submit}
      />
    </FormScreen>
  );
}
