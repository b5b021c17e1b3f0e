const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  // NativeWind's default of 14 would make every size on a phone smaller than in the browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
