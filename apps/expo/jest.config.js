const { readdirSync, readFileSync } = require("node:fs");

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

function testsThatAskThePlatform() {
  return readdirSync(`${__dirname}/tests`)
    .filter((name) => /\.test\.tsx?$/.test(name))
    .filter((name) => readFileSync(`${__dirname}/tests/${name}`, "utf8").includes("Platform.OS"))
    .map((name) => `<rootDir>/tests/${name}`);
}

function projectFor(platform) {
  const isRepeat = platform === "android" && process.env.TEST_ONCE;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: isRepeat ? testsThatAskThePlatform() : ["<rootDir>/tests/**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.[jt]sx?$": ["<rootDir>/tests/support/shared-transform.js", { platform }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSFORMED.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
      "/node_modules/react-native/Libraries/Renderer/implementations/",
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

// A first run compiles the screens inside a test, while other suites share the cores.
module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 120_000 };
