import { defineConfig } from "@playwright/test";

import { baseConfig } from "./support/base-config.mjs";

export default defineConfig(baseConfig, { testDir: "tests" });
