import type { ReactElement } from "react";
import { View } from "react-native";

import { typography } from "@/shared/theme";

import { Text } from "../content/text";
import { BaseInput, type BaseInputProps } from "./base-input";
import { FieldError } from "./field";

const PLACEHOLDER = "0";
const MAX_LENGTH = 10;

interface AmountInputProps extends BaseInputProps {
  label: string;
  /** The typed text, without the currency sign. */
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

export function AmountInput({
  label,
  value,
  onChangeText,
  error,
  ...inputProps
}: AmountInputProps): ReactElement {
  return (
    <View className="items-center gap-1">
      <Text variant="bodyMedium" tone="secondary" aria-hidden>
        {label}
      </Text>
      <View className="max-w-full flex-row pl-3">
        <Text variant="amount" aria-hidden>
          $
        </Text>
        <View className="min-w-11 shrink">
          {/* An input has no intrinsic width; this invisible copy of its text gives it one. */}
          <Text variant="amount" className="pr-3 opacity-0" aria-hidden>
            {value || PLACEHOLDER}
          </Text>
          <BaseInput
            aria-label={label}
            className="absolute h-full w-full p-0 font-extrabold"
            style={{ fontSize: typography.amount.fontSize, fontVariant: ["tabular-nums"] }}
            maxFontSizeMultiplier={1.3}
            value={value}
            onChangeText={(text) => {
              onChangeText(text.replace("$", ""));
            }}
            placeholder={PLACEHOLDER}
            maxLength={MAX_LENGTH}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            {...inputProps}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
