import { defineConfig } from "vitest/config";

const TIMEOUT_MS = 180_000;

// These run the built command as an operator would, so `npm run test:faults` builds it first.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ["{faults,install}/*.test.ts"],
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
