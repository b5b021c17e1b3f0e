const { themePreset } = require("@dish/ui/src/theme/tailwind-preset");

module.exports = {
  content: [
    "./app/**/*.tsx",
    "../../packages/app/{components,features,provider,utils}/**/*.{ts,tsx}",
    "../../packages/ui/src/**/*.{ts,tsx}",
  ],
  presets: [require("nativewind/preset"), themePreset],
};
