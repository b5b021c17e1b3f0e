// Runs the demo. The server restarts when its code changes, and the pages are rebuilt when theirs does.
import { setTimeout as sleep } from "node:timers/promises";
import { install } from "./install.mjs";
import { run } from "./run.mjs";
import { build, fingerprintOf } from "./targets.mjs";

const PAGES = ["app", "website"];
const POLL_MS = 1000;

await install();
let built = fingerprintOf(PAGES);
await build(PAGES);

const options = process.argv.slice(2).join(" ");
run(`tsx watch --clear-screen=false packages/api/src/cli/main.ts demo ${options}`).then(() =>
  process.exit(),
);

for (;;) {
  await sleep(POLL_MS);
  const current = fingerprintOf(PAGES);
  if (current === built) continue;
  built = current;
  await build(PAGES);
}
