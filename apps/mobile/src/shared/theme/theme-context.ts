import { createContext, use } from "react";

import { type ColorScheme, palettes, type ThemeColors } from "./tokens";

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export const ThemeContext = createContext<Theme>({ scheme: "light", colors: palettes.light });

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useThemeColors(): ThemeColors {
  return useTheme().colors;
}
