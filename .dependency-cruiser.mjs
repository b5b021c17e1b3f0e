/** What each part may import, besides itself and libraries. */
const MAY_IMPORT = {
  "apps/expo": ["packages/app", "packages/ui", "packages/domain"],
  "apps/next": ["packages/app", "packages/ui", "packages/domain"],
  "packages/app": ["packages/ui", "packages/domain"],
  "packages/api": ["packages/domain"],
  "packages/ui": [],
  "packages/domain": [],
};

/** Inside the server, the folders that each may not import. */
const SERVER_LAYERS = {
  routes: ["cli", "server", "demo", "backup"],
  services: ["cli", "server", "demo", "backup", "routes", "http"],
  "(db|platform)": ["cli", "server", "demo", "backup", "routes", "http", "services"],
};

const inServer = (folders) => `^packages/api/src/(${folders.join("|")})/`;

const rules = [
  { name: "no-cycles", from: {}, to: { circular: true } },
  ...Object.entries(MAY_IMPORT).map(([part, allowed]) => ({
    name: "imports-go-one-way",
    from: { path: `^${part}/` },
    to: { path: "^(apps|packages)/", pathNot: `^(${[part, ...allowed].join("|")})/` },
  })),
  ...Object.entries(SERVER_LAYERS).map(([layer, above]) => ({
    name: "server-layers",
    from: { path: inServer([layer]) },
    to: { path: inServer(above) },
  })),
  {
    name: "domain-does-no-io",
    from: { path: "^packages/domain/" },
    to: { dependencyTypes: ["core"] },
  },
  { name: "own-imports-resolve", from: {}, to: { couldNotResolve: true, path: "^(\\.|@dish/)" } },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    exclude: "(^|/)(node_modules|dist|out|\\.next|\\.expo|tests)/|\\.test\\.tsx?$|-env\\.d\\.ts$",
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
      extensions: [".ts", ".tsx", ".js", ".mjs", ".json"],
    },
  },
};
