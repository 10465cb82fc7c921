import { readdirSync } from "node:fs";
import path from "node:path";

import expoConfig from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import { defineConfig, globalIgnores } from "eslint/config";

const MOBILE = "apps/mobile";
const SOURCE = `${MOBILE}/src`;
const TEST_FILES = ["**/*.test.{ts,tsx}"];

const featureNames = readdirSync(path.join(import.meta.dirname, SOURCE, "features"));

const layerZones = [
  {
    target: `${SOURCE}/shared`,
    from: [`${SOURCE}/features`, `${SOURCE}/app`, `${SOURCE}/root`],
    message: "Imports run one way: app, then features, then shared.",
  },
  {
    target: `${SOURCE}/features`,
    from: [`${SOURCE}/app`, `${SOURCE}/root`],
    message: "Imports run one way: app, then features, then shared.",
  },
  ...featureNames.map((featureName) => ({
    target: [
      `${SOURCE}/app`,
      `${SOURCE}/root`,
      ...featureNames
        .filter((name) => name !== featureName)
        .map((name) => `${SOURCE}/features/${name}`),
    ],
    from: `${SOURCE}/features/${featureName}`,
    except: ["./index.ts", "./locales"],
    message: `Import from "@/features/${featureName}" instead.`,
  })),
];

const productionZone = {
  target: [SOURCE, `${MOBILE}/index.tsx`],
  from: [`${MOBILE}/dev`, `${MOBILE}/test`],
  message: "Production code cannot import from dev/ or test/.",
};

export default defineConfig(
  globalIgnores([
    "**/.expo",
    "**/dist",
    "**/coverage",
    "**/expo-env.d.ts",
    "apps/api",
    "playwright-report",
    "test-results",
    `${MOBILE}/{android,ios}`,
    `${SOURCE}/shared/api/generated.ts`,
  ]),
  expoConfig,
  // Expo's TypeScript settings do not name .mts files.
  expoConfig
    .filter(({ files }) => files?.includes("**/*.ts"))
    .map((config) => ({ ...config, files: ["**/*.mts"] })),
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      "import/ignore": ["node_modules", "generated\\.ts$"],
      "import/internal-regex": "^@/",
      "import/resolver": { typescript: { project: `${MOBILE}/tsconfig.json` } },
    },
    rules: {
      // TypeScript reports the same errors without parsing every dependency again.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",

      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
        },
      ],
      "no-restricted-imports": [
        "error",
        ...["lucide-react-native", "lucide-react-native/icons"].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'The barrel adds 2 MB. Import "lucide-react-native/icons/<name>".',
        })),
        ...["zod", "zod/mini", "zod/v4"].map((name) => ({
          name,
          message: 'zod 4 adds 0.5 MB, half of it translations. Import "zod/v3".',
        })),
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`, `${MOBILE}/index.tsx`],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: [...layerZones, productionZone] },
      ],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Pass the difference in through Adapters." },
      ],
      "no-restricted-properties": [
        "error",
        {
          object: "router",
          property: "push",
          message: "A double tap would open the screen twice. Use router.navigate.",
        },
      ],
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "(accessibility|aria-)?([lL]abel|[hH]int)",
              ".*(Label|Title|Message)",
              "alt|description|message|placeholder|subtitle|title",
            ],
          },
          "object-properties": { include: ["description|label|message|title"] },
          callees: { include: ["Alert\\.alert"] },
          words: { exclude: ["[^A-Za-z]*", "Milepost"] },
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // This code runs in Node, and the `use` that Playwright fixtures call is not the React hook.
    files: ["e2e/**", "scripts/**"],
    rules: { "expo/no-dynamic-env-var": "off", "react-hooks/rules-of-hooks": "off" },
  },
);
