import { readdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { defineConfig } from "@lingui/cli";
import { formatter } from "@lingui/format-po";

const PROBLEMS = "packages/app/utils/api/problems";

/**
 * One catalog for each folder in `parent`.
 * @param {string} parent A path from the root of the repository.
 */
export function catalogsIn(parent) {
  const root = fileURLToPath(new URL(parent, import.meta.url));
  return readdirSync(root, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => ({
      path: `${root}/${name}/locales/{locale}`,
      include: [`${root}/${name}`],
    }));
}

export default defineConfig({
  // English stays in the code, so only French has catalogs: one for each folder, merged on compiling.
  sourceLocale: "en",
  locales: ["fr"],
  catalogs: [
    ...["features", "components", "provider"].flatMap((name) => catalogsIn(`packages/app/${name}`)),
    ...catalogsIn(PROBLEMS),
    {
      path: "<rootDir>/packages/app/utils/locales/{locale}",
      include: ["<rootDir>/packages/app/utils"],
      exclude: [`<rootDir>/${PROBLEMS}/**`],
    },
  ],
  catalogsMergePath: "<rootDir>/packages/app/locales/compiled/{locale}",
  compileNamespace: "ts",
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
});
