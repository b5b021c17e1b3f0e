const UNTRANSFORMED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "@rn-primitives",
  "@gorhom",
  "@shopify/flash-list",
  "sonner-native",
  "temporal-",
];

function projectFor(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.[jt]sx?$": ["<rootDir>/tests/support/shared-transform.js", { platform }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSFORMED.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/empty.ts",
      // The source, as Metro takes it: the compiled build's worklets capture all of react-native.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "^axios$": require.resolve("axios"),
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    setupFiles: ["<rootDir>/tests/support/hermes-intl.ts"],
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/native-fakes.tsx",
      "<rootDir>/tests/support/setup.ts",
    ],
  };
}

module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 60_000 };
