import { copyFileSync } from "node:fs";
import path from "node:path";
import { appFolder, expo, resolvePackage } from "./expo.mjs";

const MAP_WORKER = "maplibre-gl-worker.mjs";

expo(["export", "--platform", "web", ...process.argv.slice(2)], { WEB_BASE_URL: "/app" });

// Metro does not emit the worker that draws the map's layers.
copyFileSync(
  resolvePackage(`maplibre-gl/dist/${MAP_WORKER}`),
  path.join(appFolder, "dist", MAP_WORKER),
);
