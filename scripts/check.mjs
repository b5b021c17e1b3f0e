import { availableParallelism } from "node:os";
import { install } from "./install.mjs";
import { step } from "./run.mjs";
import { build } from "./targets.mjs";

const TYPED = ["apps/expo", "apps/next", "packages/api", "packages/domain", "bench", "e2e"];

const checks = [
  ...TYPED.map((folder) => [`types of ${folder}`, `tsc -p ${folder}`]),
  ["unused code and dependencies", "knip"],
  ["direction of imports, and cycles", "depcruise apps packages"],
  ["French", "npm run --silent translations -- --check"],
  ["format and lint", "biome ci --error-on-warnings"],
];

await install();
let succeeded = await build(["routes"]);

async function takeTurns() {
  for (let check = checks.shift(); check; check = checks.shift()) {
    if (!(await step(...check))) succeeded = false;
  }
}

await Promise.all(Array.from({ length: availableParallelism() }, takeTurns));
process.exitCode = succeeded ? 0 : 1;
