import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";
import { canRun, findPostgres } from "./scripts/programs.mjs";

const TIMEOUT_MS = 60_000;

/** Those about the database itself or what it is sent, and the walk through every route. */
const ON_BOTH_DATABASES =
  "{database/*,people/real-service,http/odd-input,search/plans,access/route-walk}";

const shared = {
  // Each file has its own server and database. Loading them anew would take longer than its tests.
  isolate: false,
  testTimeout: TIMEOUT_MS,
  hookTimeout: TIMEOUT_MS,
};

function routeTests(database: "pglite" | "postgres", files = "**/*") {
  return {
    test: {
      ...shared,
      name: database,
      include: [`packages/api/tests/${files}.test.ts`],
      globalSetup: `packages/api/tests/support/setup-${database}.ts`,
    },
  };
}

const hasPostgres = canRun("The route tests on PostgreSQL", "PostgreSQL", findPostgres());

export default defineConfig({
  test: {
    maxWorkers: availableParallelism(),
    projects: [
      { test: { ...shared, name: "rules", include: ["packages/*/src/**/*.test.ts"] } },
      routeTests("pglite", hasPostgres && process.env.TEST_ONCE ? ON_BOTH_DATABASES : undefined),
      ...(hasPostgres ? [routeTests("postgres")] : []),
    ],
  },
});
