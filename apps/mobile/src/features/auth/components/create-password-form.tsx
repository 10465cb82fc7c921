import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen, type SubmitResult, useRequestForm } from "@/shared/forms";

import { buildNewPasswordSchema } from "../lib/schemas";
import { NewPasswordField } from "./new-password-field";

interface CreatePasswordFormProps {
  destination: string;
  onSubmit: (values: { newPassword: string }) => SubmitResult;
}

export function CreatePasswordForm({
  destination,
  onSubmit,
}: CreatePasswordFormProps): ReactElement {
  const { t } = useTranslation("auth");
  const { t: commonT } = useTranslation();
  const requestForm = useRequestForm({
    schema: z.object({ newPassword: buildNewPasswordSchema(commonT) }),
    defaultValues: { newPassword: "" },
    onSubmit,
  });

  return (
    <FormScreen
      title={t("createPassword.title")}
      description={t("createPassword.description", { destination })}
      submitLabel={t("createPassword.submit")}
      requestForm={requestForm}
    >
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
