// Code in which no re-export is part of an import cycle or is reassigned. Reanimated and React
// Native have such cycles; ESLint's import/no-cycle keeps them out of the app's source.
const ACYCLIC_PACKAGE_PREFIXES = [
  "@gluestack",
  "@gorhom",
  "@react-aria",
  "@react-native-aria",
  "@shopify/flash-list",
  "lucide-react-native",
  "react-aria",
  "react-i18next",
  "react-native-gesture-handler",
  "react-native-keyboard-controller",
  "react-native-screens",
  "react-native-svg",
];
const ACYCLIC_PATH_PATTERN = new RegExp(
  `/apps/mobile/src/|/node_modules/(${ACYCLIC_PACKAGE_PREFIXES.join("|")})`,
);

module.exports = {
  presets: [
    [
      "babel-preset-expo",
      // Metro picks this profile by itself; Jest would use the slower one for legacy engines.
      { jsxImportSource: "nativewind", unstable_transformProfile: "hermes-stable" },
    ],
    "nativewind/babel",
  ],
  overrides: [
    {
      // A function, because Babel refuses a pattern when Metro loads this file without a file path.
      test: (filePath = "") => ACYCLIC_PATH_PATTERN.test(filePath),
      // Re-exports become assignments instead of getters, each about 100 bytes of bytecode.
      assumptions: { constantReexports: true, enumerableModuleMeta: true },
    },
  ],
};
