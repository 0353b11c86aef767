const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // A browser then runs each module at its first use, rather than all of them at launch.
  config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: platform === "web",
    },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
