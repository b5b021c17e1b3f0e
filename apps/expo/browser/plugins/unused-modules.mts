import type { Plugin } from "vite";

/** What a bundler cannot tell is unused. Phones get every library as it was published. */
const UNUSED = [
  // Types alone, which are imported as if they were values.
  /\/expo-modules-core\/src\/ts-declarations\//,
  // It loads Metro's chunks, with `eval`.
  /\/expo\/src\/async-require\//,
  // Android's native toolbar, and the icon font of native tabs: every bar here is the kit's.
  /\/node_modules\/(@expo\/ui|expo-symbols)\//,
  // The gesture library takes Reanimated only if that is there, and runs without it in a browser.
  /\/node_modules\/react-native-reanimated\//,
];

export const unusedModules: Plugin = {
  name: "unused-modules",
  enforce: "pre",
  load: { filter: { id: UNUSED }, handler: () => "export {};" },
};
