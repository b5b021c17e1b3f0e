// Declares the files under app/ to TypeScript, so that a wrong address fails `tsc`. Expo's own
// command for it starts Metro and rewrites tsconfig.json, so its generator is called directly.
import { mkdirSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { appFolder, resolvePackage } from "./expo.mjs";

const fromExpo = createRequire(resolvePackage("expo/package.json"));
const fromCli = createRequire(fromExpo.resolve("@expo/cli/package.json"));
const { requireContext } = fromCli("expo-router/internal/testing");
const { getTypedRoutesDeclarationFile } = fromCli(
  "@expo/router-server/build/typed-routes/generate",
);

const routes = requireContext(path.join(appFolder, "app"), true, /\.tsx$/);
const folder = path.join(appFolder, ".expo", "types");
mkdirSync(folder, { recursive: true });
writeFileSync(path.join(folder, "router.d.ts"), getTypedRoutesDeclarationFile(routes));
