import { version as mapsVersion } from "react-native-maps/package.json";

// `expo install --fix` would go back to 1.27.2, which leaves ghost and clipped pins on Android.
test("the maps library is no older than its fixes for pins", () => {
  expect(mapsVersion.localeCompare("1.29.11", "en", { numeric: true })).toBeGreaterThanOrEqual(0);
});
