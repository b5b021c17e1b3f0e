import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";
import { canRun, findPostgres } from "./scripts/programs.mjs";

const TIMEOUT_MS = 60_000;

function routeTests(database: "pglite" | "postgres") {
  return {
    test: {
      name: database,
      include: ["packages/api/tests/**/*.test.ts"],
      globalSetup: `packages/api/tests/support/setup-${database}.ts`,
      // Each file has its own server and database. Loading them anew would take longer than its tests.
      isolate: false,
      testTimeout: TIMEOUT_MS,
      hookTimeout: TIMEOUT_MS,
    },
  };
}

const hasPostgres = canRun("The route tests on PostgreSQL", "PostgreSQL", findPostgres());

export default defineConfig({
  test: {
    maxWorkers: availableParallelism(),
    projects: [
      {
        test: { name: "rules", include: ["packages/*/src/**/*.test.ts"], testTimeout: TIMEOUT_MS },
      },
      routeTests("pglite"),
      ...(hasPostgres ? [routeTests("postgres")] : []),
    ],
  },
});
