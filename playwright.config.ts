import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/programs.mjs";

/** A page lives for seconds, too short for much optimising or collecting to earn what it costs. */
const V8_FLAGS = [
  "--no-turbofan",
  "--no-maglev-inlining",
  "--invocation-count-for-maglev=2000",
  "--min-semi-space-size=64",
  "--max-semi-space-size=64",
  "--initial-old-space-size=256",
];

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.ts",
  // Tests wait on timers for a seventh of their time, which a third worker fills on two cores.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [`--js-flags=${V8_FLAGS.join(" ")}`],
    },
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
