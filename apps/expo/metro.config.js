const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) => {
  // Its resolvers `require` it, which would bring a second copy.
  const isESMImport = context.isESMImport || name === "react-hook-form";
  return context.resolveRequest({ ...context, isESMImport }, name, platform);
};

module.exports = withNativeWind(config, {
  input: "./global.css",
  // NativeWind's default of 14 would make every size on a phone smaller than in the browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
