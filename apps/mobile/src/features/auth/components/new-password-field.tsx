import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormTextField, Icon, Text } from "@/shared/components";
import type { FormFieldProps } from "@/shared/forms";

import { countCharacters, MIN_PASSWORD_LENGTH } from "../lib/schemas";

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation("auth");
  const { field, fieldState } = useController({ control: props.control, name: props.name });

  return (
    <View className="gap-2">
      <FormTextField
        label={t("fields.newPassword")}
        icon={LockKeyhole}
        isPassword
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        {...props}
      />
      {!fieldState.error && <LengthHint characterCount={countCharacters(field.value)} />}
    </View>
  );
}

function LengthHint({ characterCount }: { characterCount: number }): ReactElement {
  const { t } = useTranslation("auth");
  const isLongEnough = characterCount >= MIN_PASSWORD_LENGTH;
  const tone = isLongEnough ? "success" : "secondary";

  function getHint(): string {
    if (characterCount === 0) return t("passwordHint.empty", { count: MIN_PASSWORD_LENGTH });
    if (isLongEnough) return t("passwordHint.met");
    return t("passwordHint.remaining", { count: MIN_PASSWORD_LENGTH - characterCount });
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={isLongEnough ? CircleCheck : Circle} size={15} tone={tone} />
      <Text variant="label" tone={tone} className="shrink">
        {getHint()}
      </Text>
    </View>
  );
}
