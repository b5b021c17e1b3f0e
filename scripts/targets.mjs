import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { precompress } from "./precompress.mjs";
import { root, step } from "./run.mjs";

const STAMPS = path.join(root, ".cache", "built");
const NOT_SOURCE =
  /^(\..*|node_modules|dist|out|ios|android|tests|compiled|.*-env\.d\.ts|.*\.(test\.ts|tsbuildinfo))$/;
const SHARED_SOURCES = ["packages/app", "packages/ui", "packages/domain"];

/** @typedef {{ label: string, command: string, sources: string[], output: string, served?: boolean }} Target */

/** @type {Record<string, Target>} */
const targets = {
  translations: {
    label: "translations",
    command: "npm run translations:compile && npm exec -w @dish/next -- lingui compile --workers 1",
    sources: ["packages/app", "apps/next", "lingui.config.mjs"],
    output: "packages/app/locales/compiled",
  },
  routes: {
    label: "the types of the app's routes",
    command: "node apps/expo/scripts/type-routes.mjs",
    sources: ["apps/expo/app", "apps/expo/scripts"],
    output: "apps/expo/.expo/types/router.d.ts",
  },
  app: {
    label: "the app, for the browser",
    command: "npm exec -w @dish/expo -- vite build",
    sources: ["apps/expo", ...SHARED_SOURCES],
    output: "apps/expo/dist",
    served: true,
  },
  website: {
    label: "the website",
    command: "npm exec -w @dish/next -- next build",
    sources: ["apps/next", ...SHARED_SOURCES],
    output: "apps/next/out",
    served: true,
  },
  server: {
    label: "the server, for the package",
    command: "tsdown",
    sources: ["packages/api", "packages/domain", "tsdown.config.ts"],
    output: "dist",
  },
};

function filesUnder(entry) {
  if (!statSync(path.join(root, entry)).isDirectory()) return [entry];
  const names = readdirSync(path.join(root, entry)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(entry, name)));
}

/**
 * Changes whenever a source of one of these targets does.
 * @param {string[]} names
 */
export function fingerprintOf(names) {
  const sources = new Set(names.flatMap((name) => targets[name].sources));
  const hash = createHash("sha256");
  for (const file of ["package-lock.json", ...sources].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(path.join(root, file)));
  }
  return hash.digest("hex");
}

/** Does nothing if the target's sources are as they were at its last build. */
async function buildTarget(name) {
  const { label, command, output, served } = targets[name];
  const stamp = path.join(STAMPS, name);
  const fingerprint = fingerprintOf([name]);
  const isBuilt = existsSync(path.join(root, output)) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, "utf8") === fingerprint) return true;

  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, "");
  console.log(`Building ${label}…`);
  if (!(await step(label, command))) return false;
  if (served) await precompress(path.join(root, output));
  writeFileSync(stamp, fingerprint);
  return true;
}

/**
 * Builds the translations, then the named targets side by side. Resolves to whether all built.
 * @param {string[]} names
 */
export async function build(names) {
  if (!(await buildTarget("translations"))) return false;
  return (await Promise.all(names.map(buildTarget))).every(Boolean);
}
