import { version as mapsVersion } from "react-native-maps/package.json";

jest.mock("expo/metro-config", () => ({ getDefaultConfig: () => ({ resolver: {} }) }));
jest.mock("nativewind/metro", () => ({ withNativeWind: (config: object) => config }));

// `expo install --fix` would go back to 1.27.2, which leaves ghost and clipped pins on Android.
test("the maps library is no older than its fixes for pins", () => {
  expect(mapsVersion.localeCompare("1.29.11", "en", { numeric: true })).toBeGreaterThanOrEqual(0);
});

test.each([
  ["ios", "sourceFile"],
  ["android", "sourceFile"],
  ["web", "empty"],
])("a library's unused part reaches the %s bundle as: %s", (platform, type) => {
  const context = {
    originModulePath: require.resolve("react-native-gesture-handler"),
    resolveRequest: () => ({ type: "sourceFile" }),
  };
  const { resolveRequest } = require("../metro.config").resolver;
  expect(resolveRequest(context, "react-native-reanimated", platform)).toEqual({ type });
});
