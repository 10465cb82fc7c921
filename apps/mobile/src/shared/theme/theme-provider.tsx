import "./global.css";

import { StatusBar } from "expo-status-bar";
import { colorScheme } from "nativewind";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";

import { ThemeContext } from "./theme-context";
import { ThemeScope } from "./theme-scope";
import { type ColorScheme, palettes } from "./tokens";

export type ThemePreference = ColorScheme | "system";

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = useMemo(() => ({ scheme, colors: palettes[scheme] }), [scheme]);

  // The keyboard and system pickers follow the native appearance, not this context.
  useEffect(() => {
    colorScheme.set(preference);
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeScope>
        <View className="flex-1 bg-background">{children}</View>
      </ThemeScope>
    </ThemeContext>
  );
}
