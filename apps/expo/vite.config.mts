// The browser's build. Phones are bundled by Metro, which keeps all that a library exports and
// takes ten times as long.
import autoprefixer from "autoprefixer";
import tailwindcss from "tailwindcss";
import { defineConfig } from "vite";
import { laterScreens } from "./browser/plugins/later-screens.mts";
import { linguiMacros } from "./browser/plugins/lingui-macros.mts";
import { mapWorker } from "./browser/plugins/map-worker.mts";
import { unusedModules } from "./browser/plugins/unused-modules.mts";

const BASE = "/app";
const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js"];
const jsx = { runtime: "automatic", importSource: "nativewind" } as const;

/** What Expo's libraries expect of their bundler. */
const environment = {
  EXPO_OS: "web",
  EXPO_BASE_URL: BASE,
  EXPO_ROUTER_IMPORT_MODE: "sync",
  APP_MANIFEST: { extra: { router: { sitemap: false } } },
};

export default defineConfig({
  root: "browser",
  base: `${BASE}/`,
  plugins: [laterScreens(BASE), linguiMacros, mapWorker, unusedModules],
  define: {
    __DEV__: false,
    global: "globalThis",
    // Drops code for servers, in which one `eval` would keep every name from being shortened.
    "typeof window": '"object"',
    ...Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        `process.env.${name}`,
        JSON.stringify(value),
      ]),
    ),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"],
  },
  oxc: { jsx },
  css: { postcss: { plugins: [tailwindcss(), autoprefixer()] } },
  build: {
    outDir: "../dist",
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1800,
    rolldownOptions: {
      // React Native's libraries are published with their JSX.
      moduleTypes: { ".js": "jsx", ".mjs": "jsx" },
      transform: { jsx },
      checks: { moduleLevelDirective: false },
    },
  },
});
