import { defineConfig } from "@lingui/cli";
import { formatter } from "@lingui/format-po";

const SHARED_FOLDERS = ["components", "provider", "utils"];

function catalogIn(folder) {
  return {
    path: `<rootDir>/${folder}/locales/{locale}`,
    include: [`<rootDir>/${folder}`],
    exclude: ["**/*.d.ts", "**/*.test.ts"],
  };
}

// `npm run translations -- meets` names the folders to extract here, and leaves the others alone.
const only = process.env.TRANSLATE_ONLY?.split(",");
const catalogOf = (name) =>
  catalogIn(`packages/app/${SHARED_FOLDERS.includes(name) ? name : `features/${name}`}`);

export default defineConfig({
  sourceLocale: "en",
  locales: ["fr"],
  catalogs: (only ?? [...SHARED_FOLDERS, "{name}"]).map(catalogOf),
  catalogsMergePath: "<rootDir>/packages/app/locales/compiled/{locale}",
  compileNamespace: "ts",
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
});
