import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatWithMask, type Mask } from "react-native-mask-input";

import { typography } from "@/shared/theme";

import { Icon } from "../content/icon";
import { IconButton } from "../controls/icon-button";
import type { IconComponent } from "../types";
import { BaseInput, type BaseInputProps } from "./base-input";
import { Field, type FieldProps, getInputBoxClassName } from "./field";

export interface TextFieldProps extends FieldProps, BaseInputProps {
  /** `onChangeText` receives the masked text. */
  mask?: Mask;
  isPassword?: boolean;
  icon?: IconComponent;
  trailing?: ReactNode;
}

const PASSWORD_PROPS = { autoCapitalize: "none", autoCorrect: false } as const;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  mask,
  isPassword = false,
  icon,
  trailing,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation("ui");
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        className={`flex-row items-center gap-2 rounded-lg pl-4 pr-1.5 ${getInputBoxClassName(isFocused, error)}`}
      >
        {icon && <Icon icon={icon} tone="secondary" />}
        <BaseInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          className="max-h-40 min-w-0 flex-1 py-4 pr-2"
          style={{ fontSize: typography.button.fontSize }}
          secureTextEntry={isPassword && !isRevealed}
          // The default closes the keyboard before the next field opens it again.
          submitBehavior={inputProps.returnKeyType === "next" ? "submit" : undefined}
          onChangeText={(text) =>
            onChangeText?.(mask ? formatWithMask({ text, mask }).masked : text)
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? "hidePassword" : "showPassword")}
            tone="secondary"
            onPress={() => {
              setIsRevealed(!isRevealed);
            }}
          />
        )}
        {inputProps.readOnly && (
          <View className="px-2.5">
            <Icon icon={Lock} size={18} tone="secondary" />
          </View>
        )}
        {trailing}
      </View>
    </Field>
  );
}
