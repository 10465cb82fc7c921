export { gluestackConfig } from "./gluestack-config";
export { useTheme, useThemeColors } from "./theme-context";
export { ThemeProvider } from "./theme-provider";
export { ThemeScope } from "./theme-scope";
export { brandColors, gradients, mapPalettes, radii, shadows, spacing, typography } from "./tokens";
