// Runs the demo. On a first start, its database fills while the pages are being built.
import { install } from "./install.mjs";
import { build } from "./targets.mjs";

await install();
const pagesBuilt = build(["app", "website"]).then((succeeded) => {
  if (!succeeded) process.exit(1);
});

const { register } = await import("tsx/esm/api");
register();
const { runCommandLine } = await import("../packages/api/src/cli/program.ts");
await runCommandLine(["demo", ...process.argv.slice(2)], pagesBuilt);
