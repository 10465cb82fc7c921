const ES_MODULE_PACKAGE_PREFIXES = [
  "@expo",
  "@gluestack",
  "@gorhom",
  "@legendapp",
  "@open-draft",
  "@react-native",
  "@reduxjs",
  "@shopify/flash-list",
  "expo",
  "immer",
  "kdbush",
  "lucide-react-native",
  "msw",
  "nativewind",
  "react-native",
  "react-redux",
  "rettime",
  "standard-navigation",
  "supercluster",
  "until-async",
];

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo/ios",
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  // With a cold cache, the first test that renders the router also transforms the whole app.
  testTimeout: 120_000,
  transform: {
    "\\.mjs$": "babel-jest",
    "\\.css$": "jest-expo/src/preset/assetFileTransformer.js",
    "\\.tsv$": "<rootDir>/test/tsv-transformer.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "^\\./read-asset-text$": "<rootDir>/test/fakes/read-asset-text.ts",
    "^@/(.*)$": "<rootDir>/src/$1",
    // The package's "react-native" export condition hides this entry point.
    "^msw/node$": require.resolve("msw/node"),
  },
};
