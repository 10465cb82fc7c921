import Signature from "lucide-react-native/icons/signature";
import type { ComponentProps, ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Masks } from "react-native-mask-input";

import type { FormField } from "@/shared/api/generated";
import { FormCheckbox, FormChipGroup, FormTextField, type TextField } from "@/shared/components";

import type { FormValues } from "../lib/answers";

interface AnswerFieldProps {
  control: Control<FormValues>;
  field: FormField;
}

export function AnswerField({ control, field }: AnswerFieldProps): ReactElement {
  const { t } = useTranslation(["forms", "common"]);
  const { type, required, hint, maxLength } = field;
  const label = required ? field.label : t("optionalLabel", { label: field.label });
  const binding = { control, name: `answers.${field.key}`, label } as const;

  if (type === "checkbox") return <FormCheckbox {...binding} />;
  if (type === "choice") return <FormChipGroup {...binding} options={field.options} />;

  const propsByType = {
    text: {},
    long_text: { multiline: true, returnKeyType: "default" },
    number: { keyboardType: "numeric" },
    date: {
      keyboardType: "number-pad",
      mask: Masks.DATE_MMDDYYYY,
      placeholder: t("common:fields.datePlaceholder"),
    },
    phone: { keyboardType: "phone-pad", autoComplete: "tel" },
    signature: {
      icon: Signature,
      autoCapitalize: "words",
      autoCorrect: false,
      hint: hint ?? t("signatureHint"),
    },
  } satisfies Record<typeof type, Partial<ComponentProps<typeof TextField>>>;

  return (
    <FormTextField
      {...binding}
      hint={hint ?? undefined}
      maxLength={maxLength}
      returnKeyType="done"
      {...propsByType[type]}
    />
  );
}
