const { themePreset } = require("@dish/ui/src/theme/tailwind-preset");

module.exports = {
  content: [
    "./{app,components,features}/**/*.{ts,tsx}",
    "../../packages/app/components/**/*.{ts,tsx}",
    "../../packages/ui/src/**/*.{ts,tsx}",
  ],
  // Outranks react-native-web's own styles, which come later in the page.
  important: "html",
  presets: [require("nativewind/preset"), themePreset],
  theme: {
    extend: {
      // Large text grows these only as far as a long French word still fits a phone.
      fontSize: {
        hero: ["min(2.25rem, 12.5vw)", "1.1"],
        "hero-wide": ["min(3.75rem, 6vw)", "1"],
        title: ["min(1.875rem, 10.5vw)", "1.2"],
        subtitle: ["min(1.25rem, 9.5vw)", "1.4"],
      },
    },
  },
};
