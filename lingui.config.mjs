import { defineConfig } from "@lingui/cli";
import { formatter } from "@lingui/format-po";

export default defineConfig({
  // English stays in the code, so only French has catalogs: one for each folder, merged on compiling.
  sourceLocale: "en",
  locales: ["fr"],
  catalogs: ["components", "provider", "utils", "features/{name}"].map((folder) => ({
    path: `<rootDir>/packages/app/${folder}/locales/{locale}`,
    include: [`<rootDir>/packages/app/${folder}`],
  })),
  catalogsMergePath: "<rootDir>/packages/app/locales/compiled/{locale}",
  compileNamespace: "ts",
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
});
