import { fileURLToPath } from "node:url";

// With default settings nothing calls an outside host, the build included.
process.env.NEXT_TELEMETRY_DISABLED = "1";

const workspace = fileURLToPath(new URL("../..", import.meta.url));

/** Published as source, or as code that only a React Native bundler reads. */
const NATIVE_PACKAGES = [
  "@dish/app",
  "@dish/domain",
  "@dish/ui",
  "@rn-primitives/checkbox",
  "@rn-primitives/dialog",
  "@rn-primitives/hooks",
  "@rn-primitives/portal",
  "@rn-primitives/slot",
  "@rn-primitives/switch",
  "expo",
  "expo-application",
  "expo-auth-session",
  "expo-constants",
  "expo-crypto",
  "expo-linking",
  "expo-modules-core",
  "expo-web-browser",
  "lucide-react-native",
  "nativewind",
  "react-native-css-interop",
  "react-native-mmkv",
  "react-native-safe-area-context",
  "react-native-svg",
];

const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js"];

/** Next compiles with SWC. Babel only expands Lingui's macros beforehand. */
const linguiMacros = {
  condition: { content: /@lingui\/\w+\/macro/ },
  loaders: [
    {
      loader: "babel-loader",
      options: {
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ["typescript", "jsx"] },
        plugins: [["@lingui/babel-plugin-lingui-macro", { stripMessageField: false }]],
      },
    },
  ],
};

/** @type {import("next").NextConfig} */
export default {
  output: "export",
  transpilePackages: NATIVE_PACKAGES,
  // `npm run check` does this, with the rest of the workspace.
  typescript: { ignoreBuildErrors: true },
  experimental: {
    cpus: 1,
    turbopackUseBuiltinBabel: false,
    turbopackSourceMaps: false,
    turbopackInputSourceMaps: false,
    turbopackFileSystemCacheForBuild: false,
  },
  compiler: { define: { __DEV__: false, "process.env.EXPO_OS": "web" } },
  turbopack: {
    root: workspace,
    resolveAlias: { "react-native": "react-native-web" },
    resolveExtensions: [
      ...EXTENSIONS.map((extension) => `.web${extension}`),
      ...EXTENSIONS,
      ".json",
    ],
    rules: { "*.{ts,tsx}": linguiMacros },
  },
};
