import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Masks } from "react-native-mask-input";
import { z } from "zod";

import { FormTextField } from "@/shared/components";
import { parseTypedDate, type PlainDate } from "@/shared/lib/plain-date";

import type { FormFieldProps } from "./types";

export function buildDobSchema(t: TFunction): z.ZodType<PlainDate, string> {
  return z
    .string()
    .transform(parseTypedDate)
    .pipe(z.string(t("validation.date")));
}

export function DobField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t("fields.dob")}
      placeholder={t("fields.datePlaceholder")}
      mask={Masks.DATE_MMDDYYYY}
      inputMode="numeric"
      {...props}
    />
  );
}
