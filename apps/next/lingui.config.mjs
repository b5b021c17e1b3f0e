import { defineConfig } from "@lingui/cli";
import appConfig, { catalogsIn } from "../../lingui.config.mjs";

// Catalogs of its own keep the legal pages and the back office out of the phone's bundle.
export default defineConfig({
  ...appConfig,
  catalogs: [
    ...catalogsIn("apps/next/features"),
    {
      path: "<rootDir>/locales/{locale}",
      include: ["<rootDir>/app", "<rootDir>/components"],
    },
  ],
  catalogsMergePath: "<rootDir>/locales/compiled/{locale}",
});
