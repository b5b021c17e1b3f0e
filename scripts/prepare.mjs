// npm runs this on every install in a checkout, where there is nothing to do, and when it packs a
// clone in its cache to install from a git URL, where it never runs `prepack`.
const cache = process.env.npm_config_cache;
if (cache && process.cwd().startsWith(cache)) await import("./build.mjs");
