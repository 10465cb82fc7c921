import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/shared/components";
import type { FormFieldProps } from "@/shared/forms";

import { countCharacters, MIN_PASSWORD_LENGTH } from "../lib/schemas";

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation("auth");
  const password: string = useController({ control: props.control, name: props.name }).field.value;
  const characterCount = countCharacters(password);

  function getHint(): string {
    if (characterCount === 0) return t("passwordHint.empty", { count: MIN_PASSWORD_LENGTH });
    if (characterCount >= MIN_PASSWORD_LENGTH) return t("passwordHint.met");
    return t("passwordHint.remaining", { count: MIN_PASSWORD_LENGTH - characterCount });
  }

  return (
    <FormTextField
      label={t("fields.newPassword")}
      hint={getHint()}
      isPassword
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      {...props}
    />
  );
}
