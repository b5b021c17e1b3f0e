import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { Plugin } from "vite";

const fileName = "maplibre-gl-worker.mjs";

/** The worker that draws the map's layers, where `components/map/maplibre.ts` looks for it. */
export const mapWorker: Plugin = {
  name: "map-worker",
  generateBundle() {
    const file = createRequire(import.meta.url).resolve(`maplibre-gl/dist/${fileName}`);
    this.emitFile({ type: "asset", fileName, source: readFileSync(file) });
  },
};
