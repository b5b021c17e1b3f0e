import { install } from "./install.mjs";
import { build } from "./targets.mjs";

await install();
const named = process.argv.slice(2);
const succeeded = await build(named.length > 0 ? named : ["app", "website", "server"]);
process.exitCode = succeeded ? 0 : 1;
