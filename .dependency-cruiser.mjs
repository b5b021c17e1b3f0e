/** What each part may import, besides itself and libraries. */
const MAY_IMPORT = {
  "apps/expo": ["packages/app", "packages/ui", "packages/domain"],
  "apps/next": ["packages/app", "packages/ui", "packages/domain"],
  "packages/app": ["packages/ui", "packages/domain"],
  "packages/api": ["packages/domain"],
  "packages/ui": [],
  "packages/domain": [],
};

/** What `packages/api/src` holds, from the ground up. Each imports only those before it. */
const SERVER_LAYERS = [
  "problem",
  "repeat",
  "turns",
  "db",
  "platform",
  "services",
  "http",
  "routes",
  "app",
  "backup",
  "demo",
  "server",
  "cli",
];

/** The folders of `packages/api/src/services`, from the ground up. */
const SERVICE_FLOORS = [
  "core",
  "search",
  "base-map",
  "media",
  "queue",
  "notifications",
  "places",
  "dishes",
  "reviews",
  "people",
  "taste",
  "meets",
  "achievements",
  "business",
  "shop",
  "catalogue",
  "safety",
  "moderation",
  "account",
  "auth",
  "upkeep",
];

/** Holds the files and folders of `root` to an order, in which each of them must have a place. */
function floors(name, root, order) {
  const anyOf = (names) => `^${root}/(${names.join("|")})(/|\\.ts$)`;
  const unlisted = { path: `^${root}/`, pathNot: anyOf(order) };
  return [
    ...order.map((floor, level) => ({
      name: `${name}-import-downwards`,
      from: { path: anyOf([floor]) },
      to: { path: `^${root}/`, pathNot: anyOf(order.slice(0, level + 1)) },
    })),
    { name: `${name}-are-listed`, from: unlisted, to: {} },
    { name: `${name}-are-listed`, from: {}, to: unlisted },
    { name: `${name}-are-listed`, from: { ...unlisted, orphan: true }, to: {} },
  ];
}

const rules = [
  { name: "no-cycles", from: {}, to: { circular: true } },
  ...Object.entries(MAY_IMPORT).map(([part, allowed]) => ({
    name: "imports-go-one-way",
    from: { path: `^${part}/` },
    to: { path: "^(apps|packages)/", pathNot: `^(${[part, ...allowed].join("|")})/` },
  })),
  ...floors("server-layers", "packages/api/src", SERVER_LAYERS),
  ...floors("service-floors", "packages/api/src/services", SERVICE_FLOORS),
  ...["packages/app", "apps/next"].map((part) => ({
    name: "features-stand-alone",
    from: { path: `^${part}/features/([^/]+)/` },
    to: { path: `^${part}/features/`, pathNot: `^${part}/features/$1/` },
  })),
  {
    name: "shared-code-imports-no-feature",
    from: { path: "^packages/app/(components|provider|utils)/" },
    to: { path: "^packages/app/features/" },
  },
  {
    name: "no-cycles-between-topics",
    scope: "folder",
    from: { path: "^packages/app/components/[^/]+$" },
    to: { path: "^packages/app/components/", circular: true },
  },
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
