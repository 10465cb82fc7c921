import { defineConfig } from "@playwright/test";

import { baseConfig } from "./support/base-config.mjs";
import type { GalleryOptions } from "./support/gallery";

export default defineConfig<GalleryOptions>(baseConfig, {
  testDir: "gallery",
  testMatch: "*.gallery.ts",
  timeout: 240_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
  projects: [
    { name: "english", use: { colorSchemes: ["light", "dark"] } },
    {
      name: "spanish",
      // The back office is in English only.
      testIgnore: "back-office*.gallery.ts",
      use: { colorSchemes: ["light"], locale: "es-US", viewport: { width: 320, height: 640 } },
    },
  ],
});
