import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useThemeColors } from "@/shared/theme";

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unboxed input in the theme's colors. The component around it draws the focus state. */
export function BaseInput({ style, ...props }: BaseInputProps): ReactElement {
  const colors = useThemeColors();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      style={[{ color: colors.foreground, outlineStyle: "solid", outlineWidth: 0 }, style]}
      {...props}
    />
  );
}
