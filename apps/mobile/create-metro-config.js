const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Builds the Metro configuration of the production or dev entry that lives in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Map tiles and the ZIP code table load on demand instead of being parsed at startup.
  config.resolver.assetExts.push("tsv");

  return withNativeWind(config, {
    input: path.join(__dirname, "src/shared/theme/global.css"),
    configPath: path.join(projectRoot, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
