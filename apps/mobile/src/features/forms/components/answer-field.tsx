import Signature from "lucide-react-native/icons/signature";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhoneField } from "@/features/auth";
import type { FormField } from "@/shared/api/generated";
import { FormCheckbox, FormChipGroup, FormTextField, Text } from "@/shared/components";
import { DateField } from "@/shared/forms";

import type { FormValues } from "../lib/answers";

interface AnswerFieldProps {
  control: Control<FormValues>;
  field: FormField;
  /** Called by the return key. Without it, the key closes the keyboard. */
  onNext: (() => void) | undefined;
}

export function AnswerField({ control, field, onNext }: AnswerFieldProps): ReactElement {
  const { t } = useTranslation("forms");
  const label = field.required ? field.label : t("optionalLabel", { label: field.label });
  const hint = field.hint ?? undefined;
  const binding = { control, name: `answers.${field.key}`, label } as const;
  const textProps = { ...binding, hint, maxLength: field.maxLength };
  const singleLineProps = {
    ...textProps,
    returnKeyType: onNext ? "next" : "done",
    onSubmitEditing: onNext,
  } as const;

  switch (field.type) {
    case "checkbox":
    case "choice":
      return (
        <View className="gap-1.5">
          {field.type === "checkbox" ? (
            <FormCheckbox {...binding} />
          ) : (
            <FormChipGroup {...binding} options={field.options} />
          )}
          {hint ? (
            <Text variant="label" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
      );
    case "long_text":
      return <FormTextField {...textProps} multiline />;
    case "text":
      return <FormTextField {...singleLineProps} />;
    case "number":
      return <FormTextField {...singleLineProps} keyboardType="numeric" />;
    case "date":
      return <DateField {...singleLineProps} />;
    case "phone":
      return <PhoneField {...singleLineProps} />;
    case "signature":
      return (
        <FormTextField
          {...singleLineProps}
          icon={Signature}
          hint={hint ?? t("signatureHint")}
          autoCapitalize="words"
          autoCorrect={false}
        />
      );
  }
}
