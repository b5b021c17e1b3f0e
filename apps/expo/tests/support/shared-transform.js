// babel-jest, with one cache for both platforms. Jest's own is per project, so a first run would
// spend most of its time compiling each library twice, to the same code.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest").default;

/** The one thing that Babel writes differently for each platform, outside production. */
const INLINED = "process.env.EXPO_OS";

function createTransformer({ platform }) {
  const babelFor = (target) =>
    babelJest.createTransformer({
      // Named, so that it also applies to files outside this app's folder.
      configFile: require.resolve("../../babel.config.js"),
      caller: { name: "metro", bundler: "jest", platform: target },
    });
  const own = babelFor(platform);
  const common = babelFor("ios");

  return {
    getCacheKey: own.getCacheKey,
    process(source, file, options) {
      if (source.includes(INLINED)) return own.process(source, file, options);
      const folder = path.join(options.config.cacheDirectory, "both-platforms");
      const key = common.getCacheKey(source, file, { ...options, configString: "" });
      const cached = path.join(folder, key);
      if (existsSync(cached)) return JSON.parse(readFileSync(cached, "utf8"));
      const result = common.process(source, file, options);
      mkdirSync(folder, { recursive: true });
      // Renamed into place, so that another worker never reads half of it.
      writeFileSync(`${cached}.${process.pid}`, JSON.stringify(result));
      renameSync(`${cached}.${process.pid}`, cached);
      return result;
    },
  };
}

module.exports = { createTransformer };
