import { watch } from "node:fs";
import path from "node:path";
import { install } from "./install.mjs";
import { root, run } from "./run.mjs";
import { build, isSource, SOURCE_FOLDERS } from "./targets.mjs";

const SETTLE_MS = 300;
const buildPages = () => build(["app", "website"]);

await install();
let building = buildPages();
await building;

let settle;
for (const folder of SOURCE_FOLDERS) {
  watch(path.join(root, folder), { recursive: true }, (_event, file) => {
    if (!file || !isSource(file)) return;
    clearTimeout(settle);
    settle = setTimeout(() => {
      building = building.then(buildPages);
    }, SETTLE_MS);
  });
}

const options = process.argv.slice(2).join(" ");
await run(`tsx watch --clear-screen=false packages/api/src/cli/main.ts demo ${options}`);
process.exit();
