import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { install } from "./install.mjs";
import { canRun, findChromium } from "./programs.mjs";
import { root, run } from "./run.mjs";
import { build } from "./targets.mjs";

const REPORTS = path.join(root, ".cache", "test-reports");

const { values: flags, positionals: named } = parseArgs({
  options: { matrix: { type: "boolean" } },
  allowPositionals: true,
});
const chosen = named.length > 0 ? named : ["routes", "native", "browser"];

/** Jest's workers each compile the same libraries, so it gets few, and runs beside the other suites. */
const runsBeside = (name) => name === "native" && chosen.length > 1;

/** For the suites of `npm test`. The others start the server with Node as an operator has it. */
const everyday = {
  TEST_ONCE: flags.matrix ? "" : "1",
  NODE_OPTIONS: [
    // With Node's 16 MB, short-lived objects are collected many times as often.
    "--max-semi-space-size=64",
    `--import=${import.meta.resolve("./tune-node.mjs")}`,
    process.env.NODE_OPTIONS,
  ].join(" "),
};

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
  const command = (report) =>
    `vitest run ${options} --reporter=default --reporter=json --outputFile.json="${report}"`;
  return { command, builds, countsOf: jestCounts };
}

const suites = {
  routes: { ...vitest(""), env: everyday },
  native: {
    command: (report) =>
      `npm exec -w @dish/expo -- jest --maxWorkers=${runsBeside("native") ? 50 : 100}% --json --outputFile="${report}"`,
    env: everyday,
    countsOf: jestCounts,
  },
  browser: {
    command: () => "playwright test --reporter=list,json",
    env: everyday,
    builds: ["app", "website"],
    countsOf: playwrightCounts,
    isPossible: () => canRun("The browser tests", "Chromium", findChromium()),
  },
  upgrade: vitest("--config tests/upgrade/vitest.config.ts"),
  faults: vitest("--config tests/vitest.config.ts faults/", ["server"]),
  install: vitest("--config tests/vitest.config.ts install/"),
  "native-builds": { command: () => "npm run test:native-builds -w @dish/expo" },
};

/** A suite that fails before any of its tests does still counts as one failure. */
async function runSuite(name) {
  const { command, env, builds, countsOf, isPossible = () => true } = suites[name];
  if (!isPossible()) return { skipped: 1 };
  if (builds && !(await build(builds))) return { failed: 1 };
  const report = path.join(REPORTS, `${name}.json`);
  mkdirSync(REPORTS, { recursive: true });
  rmSync(report, { force: true });
  const succeeded = await run(command(report), {
    quiet: runsBeside(name),
    env: { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  if (!countsOf) return succeeded ? { passed: 1 } : { failed: 1 };
  if (!existsSync(report)) return { failed: 1 };
  const counts = countsOf(JSON.parse(readFileSync(report, "utf8")));
  return { ...counts, failed: counts.failed || (succeeded ? 0 : 1) };
}

const describe = ({ passed = 0, failed = 0, skipped = 0 }) =>
  `${passed} passed, ${failed} failed, ${skipped} skipped`;

const total = { passed: 0, failed: 0, skipped: 0 };
const lines = [];

async function runInTurn(names) {
  for (const name of names) {
    const started = Date.now();
    const counts = await runSuite(name);
    for (const outcome of Object.keys(total)) total[outcome] += counts[outcome] ?? 0;
    const seconds = Math.round((Date.now() - started) / 1000);
    lines.push(`${counts.failed ? "✗" : "✓"} ${name}: ${describe(counts)} (${seconds} s)`);
  }
}

if (chosen.some((name) => !(name in suites))) {
  console.error(`The suites are: ${Object.keys(suites).join(", ")}.`);
  process.exit(1);
}

await install();
// The translations first, so that no suite writes them while another reads them.
if (!(await build([]))) process.exit(1);
await Promise.all([
  runInTurn(chosen.filter(runsBeside)),
  runInTurn(chosen.filter((name) => !runsBeside(name))),
]);
console.log(["", ...lines, "", describe(total)].join("\n"));
process.exitCode = total.failed > 0 ? 1 : 0;
