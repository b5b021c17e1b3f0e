const { themePreset } = require("@dish/ui/src/theme/tailwind-preset");

module.exports = {
  content: [
    "./{app,components,features}/**/*.{ts,tsx}",
    "../../packages/app/{components,features}/**/*.{ts,tsx}",
    "../../packages/ui/src/**/*.{ts,tsx}",
  ],
  // Outranks react-native-web's own styles, which come later in the page.
  important: "html",
  presets: [require("nativewind/preset"), themePreset],
};
