import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Masks } from "react-native-mask-input";

import { FormTextField } from "@/shared/components";

import type { FormFieldProps } from "./types";

export function DateField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { label: string },
): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      placeholder={t("fields.datePlaceholder")}
      mask={Masks.DATE_MMDDYYYY}
      inputMode="numeric"
      {...props}
    />
  );
}
