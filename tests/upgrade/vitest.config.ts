import { defineConfig } from "vitest/config";
import { forms } from "./support/forms";

const TIMEOUT_MS = 120_000;

function project(name: string, include: string, groupOrder: number, form = forms[0]) {
  return {
    test: {
      name,
      include: [include],
      provide: { form },
      sequence: { groupOrder },
      isolate: false,
      testTimeout: TIMEOUT_MS,
    },
  };
}

// Each form has one server, so everything is read before anything is written.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: "support/open-forms.ts",
    maxWorkers: 1,
    projects: [
      project("all forms", "*.test.ts", 1),
      ...forms.map((form) => project(`${form} reads`, "reads/*.test.ts", 2, form)),
      ...forms.map((form) => project(`${form} writes`, "writes/*.test.ts", 3, form)),
    ],
  },
});
