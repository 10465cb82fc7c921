const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// The app has no native tabs, whose Android icons add a symbol table and a 1 MB font.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

/** Builds the Metro configuration of the production or dev entry that lives in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Map tiles and the ZIP code table load on demand instead of being parsed at startup.
  config.resolver.assetExts.push("tsv");
  // Babel's module transform, which Jest uses too. Expo's own adds a getter function per export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, "src/shared/theme/global.css"),
    configPath: path.join(projectRoot, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
