import { createRequire } from "node:module";
import type { BaseMapFeature } from "@dish/domain/base-map/endpoints";
import { merge, mesh } from "topojson-client";
import { loadCities } from "./cities";
import { feature } from "./feature";

type Atlas = Parameters<typeof merge>[0] & {
  objects: { countries: Extract<Parameters<typeof merge>[1], { geometries: unknown }> };
};

/** The atlas is drawn on a sphere. On a flat map a line must run past 180° instead of jumping. */
function unwrapped(line: number[][]): number[][] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previous = lng + Math.round((previous - lng) / 360) * 360;
    return [Number(previous.toFixed(2)), Number(lat.toFixed(2))];
  });
}

/** Antarctica's coast goes round the globe without closing, so it is closed at the pole. */
function flatRing(ring: number[][]): number[][] {
  const line = unwrapped(ring);
  const [[start = 0, lat = 0] = [], [end = 0] = []] = [line[0], line.at(-1)];
  return Math.abs(end - start) < 180 ? line : [...line, [end, -90], [start, -90], [start, lat]];
}

/** A city of ten million shows from zoom 2, and each zoom admits those a third as large. */
function firstZoom(population: number): number {
  const zoom = 2 + Math.log(10_000_000 / Math.max(population, 1000)) / Math.log(3);
  return Number(Math.max(2, zoom).toFixed(1));
}

export async function drawWorld(): Promise<BaseMapFeature[]> {
  const atlas: Atlas = createRequire(import.meta.url)("world-atlas/countries-50m.json");
  const { countries } = atlas.objects;
  const land = merge(atlas, countries.geometries as Parameters<typeof merge>[1]).coordinates;
  const borders = mesh(atlas, countries, (one, other) => one !== other).coordinates;
  const cities = (await loadCities()).filter(({ population }) => population >= 150_000);
  return [
    feature(
      { kind: "land" },
      "MultiPolygon",
      land.map((rings) => rings.map(flatRing)),
    ),
    feature({ kind: "border" }, "MultiLineString", borders.map(unwrapped)),
    ...cities.map(({ name, population, lat, lng }) =>
      feature({ kind: "city", name, fromZoom: firstZoom(population) }, "Point", [lng, lat]),
    ),
  ];
}
