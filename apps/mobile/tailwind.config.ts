import type { Config } from "tailwindcss";

import themePreset from "./src/shared/theme/tailwind-preset";

export default {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [themePreset],
} satisfies Config;
