import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { install } from "./install.mjs";
import { canRun, findChromium } from "./programs.mjs";
import { root, run } from "./run.mjs";
import { build } from "./targets.mjs";

const REPORT = path.join(root, ".cache", "test-report.json");

const jestCounts = (report) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
  skipped: report.numPendingTests,
});

const playwrightCounts = ({ stats }) => ({
  passed: stats.expected,
  failed: stats.unexpected + stats.flaky,
  skipped: stats.skipped,
});

function vitest(options, builds) {
  const reporters = `--reporter=default --reporter=json --outputFile.json="${REPORT}"`;
  return { command: `vitest run ${options} ${reporters}`, builds, countsOf: jestCounts };
}

const suites = {
  routes: vitest(""),
  native: {
    command: `npm run test -w @dish/expo -- --maxWorkers=100% --json --outputFile="${REPORT}"`,
    countsOf: jestCounts,
  },
  browser: {
    command: "playwright test --reporter=list,json",
    builds: ["app", "website"],
    countsOf: playwrightCounts,
    isPossible: () => canRun("The browser tests", "Chromium", findChromium()),
  },
  upgrade: vitest("--config tests/upgrade/vitest.config.ts"),
  faults: vitest("--config tests/vitest.config.ts faults/", ["server"]),
  install: vitest("--config tests/vitest.config.ts install/"),
  "native-builds": { command: "npm run test:native-builds -w @dish/expo" },
};

/** A suite that fails before any of its tests does still counts as one failure. */
async function runSuite({ command, builds, countsOf, isPossible = () => true }) {
  if (!isPossible()) return { skipped: 1 };
  if (builds && !(await build(builds))) return { failed: 1 };
  mkdirSync(path.dirname(REPORT), { recursive: true });
  rmSync(REPORT, { force: true });
  const succeeded = await run(command, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT } });
  if (!countsOf) return succeeded ? { passed: 1 } : { failed: 1 };
  if (!existsSync(REPORT)) return { failed: 1 };
  const counts = countsOf(JSON.parse(readFileSync(REPORT, "utf8")));
  return { ...counts, failed: counts.failed || (succeeded ? 0 : 1) };
}

const describe = ({ passed = 0, failed = 0, skipped = 0 }) =>
  `${passed} passed, ${failed} failed, ${skipped} skipped`;

const named = process.argv.slice(2);
if (named.some((name) => !(name in suites))) {
  console.error(`The suites are: ${Object.keys(suites).join(", ")}.`);
  process.exit(1);
}

await install();
const total = { passed: 0, failed: 0, skipped: 0 };
const lines = [];
for (const name of named.length > 0 ? named : ["routes", "native", "browser"]) {
  const started = Date.now();
  const counts = await runSuite(suites[name]);
  for (const outcome of Object.keys(total)) total[outcome] += counts[outcome] ?? 0;
  const seconds = Math.round((Date.now() - started) / 1000);
  lines.push(`${counts.failed ? "✗" : "✓"} ${name}: ${describe(counts)} (${seconds} s)`);
}
console.log(["", ...lines, "", describe(total)].join("\n"));
process.exitCode = total.failed > 0 ? 1 : 0;
