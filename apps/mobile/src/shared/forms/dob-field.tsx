import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { parseTypedDate, type PlainDate } from "@/shared/lib/plain-date";

import { DateField } from "./date-field";
import type { FormFieldProps } from "./types";

export function buildDobSchema(t: TFunction): z.ZodType<PlainDate, z.ZodTypeDef, string> {
  return z
    .string()
    .transform(parseTypedDate)
    .pipe(z.string({ message: t("validation.date") }));
}

export function DobField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();

  return <DateField label={t("fields.dob")} {...props} />;
}
