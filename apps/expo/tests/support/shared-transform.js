// babel-jest, with one cache for both platforms. Jest's own is per project, so a first run would
// spend most of its time compiling each library twice, to the same code.
const { createHash } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest").default;
const sucrase = require("sucrase");

/** The one thing that Babel writes differently for each platform, outside production. */
const INLINED = "process.env.EXPO_OS";

// Named, so that it also applies to files outside this app's folder.
const configFile = require.resolve("../../babel.config.js");

const root = path.join(__dirname, "../../../..");
const compilers = Object.entries(require("../../../../package-lock.json").packages)
  .filter(([name]) => /babel|sucrase|nativewind|css-interop|worklets|lingui/.test(name))
  .map(([name, { version }]) => name + version);

/** Neither a new library nor another checkout needs everything compiled again. */
const TOOLS = [readFileSync(__filename), readFileSync(configFile), ...compilers]
  .reduce((hash, part) => hash.update(part), createHash("sha1"))
  .digest("hex");

/** babel-jest's own key loads Babel's configuration again for every file. */
function keyOf(source, file, { instrument }) {
  return createHash("sha1")
    .update(`${TOOLS}${instrument}${path.relative(root, file)}${source}`)
    .digest("hex");
}

/** Flow, worklets, NativeWind's `createElement`, inlined settings, hoisted mocks and native specs. */
const NEEDS_BABEL =
  /@(no)?flow|['"]worklet['"]|use(Animated|Derived|Frame)\w+\(|with(Timing|Spring|Decay|Repeat)\(|OnUI\w*\(|Gesture\.|createElement|process\.env\.EXPO|import\.meta|jest\.mock|codegenNative/;

/** Most of the libraries' files need only their imports, types and JSX turned, which is far quicker. */
function turnSyntax(source, filePath) {
  const { code } = sucrase.transform(source, {
    filePath,
    transforms: [
      "imports",
      ...(/\.tsx?$/.test(filePath) ? ["typescript"] : ["flow"]),
      ...(filePath.endsWith(".ts") ? [] : ["jsx"]),
    ],
    jsxRuntime: "automatic",
    jsxImportSource: "nativewind",
    production: true,
    disableESTransforms: true,
  });
  return { code };
}

/** jest-expo reads a stack for each native module, and every test file would parse the maps in it. */
const withoutMap = ({ code }) => ({ code: code.replace(/\/\/# sourceMappingURL=data:.*$/, "") });

function createTransformer({ platform }) {
  const babelFor = (target) =>
    babelJest.createTransformer({
      configFile,
      caller: { name: "metro", bundler: "jest", engine: "hermes", platform: target },
    });
  const own = babelFor(platform);
  const common = babelFor("ios");

  return {
    getCacheKey: (...input) => keyOf(...input) + platform,
    process(source, file, options) {
      if (source.includes(INLINED)) return own.process(source, file, options);
      const isLibrary = file.includes("node_modules");
      if (isLibrary && !NEEDS_BABEL.test(source)) return turnSyntax(source, file);
      const folder = path.join(options.config.cacheDirectory, "both-platforms");
      const cached = path.join(folder, keyOf(source, file, options));
      if (existsSync(cached)) return JSON.parse(readFileSync(cached, "utf8"));
      const compiled = common.process(source, file, options);
      const result = isLibrary ? withoutMap(compiled) : compiled;
      mkdirSync(folder, { recursive: true });
      // Renamed into place, so that another worker never reads half of it.
      writeFileSync(`${cached}.${process.pid}`, JSON.stringify(result));
      renameSync(`${cached}.${process.pid}`, cached);
      return result;
    },
  };
}

module.exports = { createTransformer };
