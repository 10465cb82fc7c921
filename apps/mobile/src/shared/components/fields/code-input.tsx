import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Text } from "../content/text";
import { BaseInput, type BaseInputProps } from "./base-input";
import { Field, type FieldProps, getInputBoxClassName } from "./field";

const CODE_LENGTH = 6;

export interface CodeInputProps extends FieldProps, Pick<BaseInputProps, "ref" | "autoFocus"> {
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => unknown;
}

/** One transparent input over six boxes, so paste, autofill and screen readers see one field. */
export function CodeInput({
  value,
  onChangeText,
  onComplete,
  ref,
  autoFocus = true,
  ...fieldProps
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, "");
    // A whole code pasted after other digits replaces them.
    const startIndex = digits.length >= value.length + CODE_LENGTH ? value.length : 0;
    const code = digits.slice(startIndex, startIndex + CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`flex-1 items-center justify-center rounded-md ${getInputBoxClassName(index === activeIndex, fieldProps.error)}`}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <BaseInput
          ref={ref}
          aria-label={fieldProps.label}
          // iOS sends no touches to a view whose opacity is 0.01 or less.
          className="absolute h-full w-full opacity-[0.02]"
          style={{ color: "transparent" }}
          value={value}
          onChangeText={changeCode}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
          }}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
        />
      </View>
    </Field>
  );
}
