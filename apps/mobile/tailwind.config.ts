import type { Config } from "tailwindcss";

import themePreset from "./src/shared/theme/tailwind-preset";

export default {
  content: ["./src/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its typings export nothing
  presets: [require("nativewind/preset"), themePreset],
} satisfies Config;
