import { defineConfig } from "tsdown";

// File for file, `dist/api` is `packages/api`, so paths from `import.meta.url` hold in both.
export default defineConfig({
  entry: "packages/api/src/cli/main.ts",
  root: "packages",
  unbundle: true,
  fixedExtension: false,
  dts: false,
  deps: { onlyBundle: [] },
  copy: { from: "packages/api/migrations", to: "dist/api" },
});
