import { defineConfig } from "@lingui/cli";
import appConfig from "../../lingui.config.mjs";

// A catalog of its own keeps the legal pages and the back office out of the phone's bundle.
export default defineConfig({
  ...appConfig,
  catalogs: [
    {
      path: "<rootDir>/locales/{locale}",
      include: ["<rootDir>/app", "<rootDir>/components", "<rootDir>/features"],
    },
  ],
  catalogsMergePath: "<rootDir>/locales/compiled/{locale}",
});
