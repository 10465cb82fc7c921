import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatWithMask, Masks } from "react-native-mask-input";

import { FormTextField } from "@/shared/components";
import type { FormFieldProps } from "@/shared/forms";

export function EmailField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation("auth");

  return (
    <FormTextField
      label={t("fields.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** No area code starts with 1, so a leading 1 is the country code of a typed or autofilled number. */
function maskPhone(text: string): string {
  const digits = text.replace(/\D/g, "").replace(/^1/, "");
  return formatWithMask({ text: digits, mask: Masks.USA_PHONE }).masked;
}

export function PhoneField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation("auth");
  const { field } = useController({ control: props.control, name: props.name });

  return (
    <FormTextField
      label={t("fields.phone")}
      inputMode="tel"
      autoComplete="tel"
      onChangeText={(text) => field.onChange(maskPhone(text))}
      {...props}
    />
  );
}
