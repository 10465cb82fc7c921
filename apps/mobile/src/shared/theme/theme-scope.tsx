import { vars } from "nativewind";
import { type PropsWithChildren, type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { toColorVariableName } from "./color-variables";
import { useThemeColors } from "./theme-context";

/** Defines the variables behind the color classes. A `Modal` is a separate root and needs its own. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const colors = useThemeColors();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([name, color]) => [toColorVariableName(name), color]),
        ),
      ),
    [colors],
  );

  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
