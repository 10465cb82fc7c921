import type { Config } from "tailwindcss";

import productionConfig from "../tailwind.config";

export default { ...productionConfig, content: ["../src/**/*.{ts,tsx}"] } satisfies Config;
