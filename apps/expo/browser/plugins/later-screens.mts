import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { normalizePath, type Plugin } from "vite";

const pathOf = (relative: string) =>
  normalizePath(fileURLToPath(new URL(relative, import.meta.url)));

const ROUTES = pathOf("../../app/");
const ALL = pathOf("../later-screens/all.ts");
const STAND_IN = pathOf("../later-screens/stand-in.tsx");
const PREFIX = "\0later:";

const SCREEN = /^@dish\/app\/features\/[\w-]+\/[\w-]*screen$/;
const FIRST_SCREEN = /\/(map|navigation|sign-in)\//;
/** They bring FlashList and react-hook-form, which the map does not need. */
const HEAVY_PART = /^(@dish\/ui\/src\/elements\/list|\.\/onboarding)$/;

function isLater(name: string, importer: string): boolean {
  if (HEAVY_PART.test(name)) return importer !== ALL;
  return importer.startsWith(ROUTES) && !FIRST_SCREEN.test(name);
}

/** Gives whoever imports a later screen a stand-in, which waits for `later-screens/all.ts`. */
export function laterScreens(base: string): Plugin {
  return {
    name: "later-screens",
    enforce: "pre",
    resolveId: {
      filter: { id: [SCREEN, HEAVY_PART] },
      async handler(name, importer = "") {
        const real = isLater(name, importer) && (await this.resolve(name, importer));
        return real ? PREFIX + real.id : null;
      },
    },
    load: {
      filter: { id: new RegExp(`^${PREFIX}`) },
      async handler(id) {
        const source = await readFile(id.slice(PREFIX.length), "utf8");
        const components = source.match(/(?<=^export function )[A-Z]\w*/gm) ?? [];
        return [
          `import { standInFor } from ${JSON.stringify(STAND_IN)};`,
          ...components.map((name) => `export const ${name} = standInFor("${name}");`),
        ].join("\n");
      },
    },
    transformIndexHtml(_, { bundle = {} }) {
      return Object.values(bundle)
        .filter((file) => file.type === "chunk" && file.moduleIds.includes(ALL))
        .map(({ fileName }) => ({
          tag: "meta",
          attrs: { name: "later-screens", content: `${base}/${fileName}` },
          injectTo: "head",
        }));
    },
  };
}
