const lightColors = {
  background: "#f7f8fc",
  surface: "#ffffff",
  muted: "#eef1f7",
  foreground: "#141f33",
  secondary: "#566074",
  divider: "#dcdfe8",
  primary: "#7c35e8",
  onPrimary: "#ffffff",
  primarySoft: "#efe7fc",
  success: "#047857",
  successSoft: "#e0f4ec",
  warning: "#92400e",
  warningSoft: "#fdf1dc",
  danger: "#b91c1c",
  dangerSoft: "#fdeaea",
  inverse: "#ffffff",
  scrim: "#141f3366",
};

export type ThemeColors = typeof lightColors;
export type ColorScheme = "light" | "dark";

export const palettes: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: {
    background: "#060c17",
    surface: "#0b1220",
    muted: "#111a2b",
    foreground: "#ffffff",
    secondary: "#a8abb0",
    divider: "#232b3a",
    primary: "#ab8ae6",
    onPrimary: "#140b26",
    primarySoft: "#1f1640",
    success: "#34d399",
    successSoft: "#0b2a26",
    warning: "#fbbf24",
    warningSoft: "#2a2110",
    danger: "#f87171",
    dangerSoft: "#2c141c",
    inverse: "#ffffff",
    scrim: "#000000a6",
  },
};

/** Colors of artwork that is the same in both schemes. */
export const brandColors = { primary: lightColors.primary, white: lightColors.inverse };

/** Every stop keeps a contrast of 4.5 with `inverse` text. */
export const gradients = {
  brand: ["#1b1233", "#4c1d95", "#7c35e8"],
  blue: ["#0f1826", "#1e3f73", "#3a6fc4"],
  teal: ["#0b1f24", "#11504f", "#0f766e"],
  slate: ["#141a26", "#2f3a4d", "#566074"],
} as const;

export const mapPalettes = {
  light: {
    land: "#e6eaf2",
    water: "#c3dcf3",
    road: "#ffffff",
    roadCasing: "#d8dde9",
    border: "#b4bbcc",
    position: "#2563eb",
  },
  dark: {
    land: "#111a2b",
    water: "#0c2c4f",
    road: "#2c3850",
    roadCasing: "#0d1524",
    border: "#4a5672",
    position: "#60a5fa",
  },
};

export const typography = {
  amount: { fontSize: 46, lineHeight: 54 },
  display: { fontSize: 30, lineHeight: 36 },
  title: { fontSize: 24, lineHeight: 30 },
  section: { fontSize: 18, lineHeight: 24 },
  button: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 18 },
  meta: { fontSize: 12, lineHeight: 16 },
};

export const radii = { none: 0, sm: 10, md: 16, lg: 22, xl: 28, full: 9999 };

export const spacing = { gutter: 20 };

export const shadows = { floating: "0 6px 20px #141f331f" };
