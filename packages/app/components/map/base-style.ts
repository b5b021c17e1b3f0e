import type { BaseMapKind } from "@dish/domain/base-map/endpoints";
import type { StreetMapInfo } from "@dish/domain/server/endpoints";
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from "maplibre-gl";
import { type LayerBase, names, type Palette, palettes } from "./base-style-parts";
import { streetLayers, streetSource } from "./base-style-streets";

/** Closer than this the atlas's coasts are too coarse to be right, so only land is drawn. */
export const WORLD_MAX_ZOOM = 10;
const PARIS_MIN_ZOOM = 8;

function layerOf(source: "world" | "paris", kind: BaseMapKind, part = "shape"): LayerBase {
  const filter: ExpressionSpecification = [
    "all",
    ["==", ["get", "kind"], kind],
    [">=", ["zoom"], ["coalesce", ["get", "fromZoom"], 0]],
  ];
  const range = source === "world" ? { maxzoom: WORLD_MAX_ZOOM } : { minzoom: PARIS_MIN_ZOOM };
  return { id: `${source}-${kind}-${part}`, source, filter, ...range };
}

function area(kind: BaseMapKind, colour: string): LayerSpecification {
  return { ...layerOf("paris", kind), type: "fill", paint: { "fill-color": colour } };
}

/** `width` is in points at zoom 13, about a district on a phone. */
function line(kind: BaseMapKind, colour: string, width: number, part?: string): LayerSpecification {
  const widths = [10, width / 4, 13, width, 18, width * 9];
  return {
    ...layerOf("paris", kind, part),
    type: "line",
    layout: kind === "lane" ? {} : { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": colour,
      "line-width": ["interpolate", ["exponential", 1.5], ["zoom"], ...widths],
    },
  };
}

function worldLayers({ land, water, border, name }: Palette): LayerSpecification[] {
  return [
    {
      id: "sea",
      type: "background",
      maxzoom: WORLD_MAX_ZOOM,
      paint: { "background-color": water },
    },
    { ...layerOf("world", "land"), type: "fill", paint: { "fill-color": land } },
    { ...layerOf("world", "border"), type: "line", paint: { "line-color": border } },
    names(layerOf("world", "city"), [name, land], {
      "text-size": 13,
      "text-padding": 12,
      "symbol-sort-key": ["get", "fromZoom"],
    }),
  ];
}

function parisLayers(palette: Palette): LayerSpecification[] {
  const { land, water, park, lane, road, motorway, edge, name, parkName } = palette;
  const from = (minzoom: number, kind: BaseMapKind) => ({
    ...layerOf("paris", kind, "name"),
    minzoom,
  });
  return [
    { ...line("lane", lane, 1.5), minzoom: 10.5 },
    area("park", park),
    area("water", water),
    area("land", land),
    line("railway", edge, 2.5),
    line("boulevard", edge, 6.4, "edge"),
    line("street", road, 3),
    line("canal", water, 4.5),
    line("boulevard", road, 5.2),
    line("motorway", edge, 8.5, "edge"),
    line("motorway", motorway, 7),
    names(from(14, "street"), [name, road], { "symbol-placement": "line" }),
    names(from(13.2, "boulevard"), [name, road], { "symbol-placement": "line" }),
    names(from(12.5, "park"), [parkName, park], { "text-max-width": 7 }),
    names(from(13, "landmark"), [name, land], { "text-max-width": 7 }),
    names({ ...from(10, "district"), maxzoom: 15 }, [name, land], {
      "text-transform": "uppercase",
      "text-letter-spacing": 0.12,
      "text-size": ["interpolate", ["linear"], ["zoom"], 11, 9, 14, 12],
      "text-padding": 8,
    }),
  ];
}

interface BaseMapChoice {
  scheme: "light" | "dark";
  /** The world is the larger download, so it is left out until the view is wide enough to show it. */
  withWorld: boolean;
  /** Made-up lanes, for the demo's made-up places. */
  withSchematic: boolean;
  streetMap: StreetMapInfo | undefined;
  language: string;
}

export function baseStyle({
  scheme,
  withWorld,
  withSchematic,
  streetMap,
  language,
}: BaseMapChoice): StyleSpecification {
  const palette = palettes[scheme];
  const sheet = (name: string) => ({ type: "geojson" as const, data: `/base-map/${name}` });
  return {
    version: 8,
    sources: {
      ...(withWorld && { world: sheet("world") }),
      ...(withSchematic && { paris: sheet("paris") }),
      ...(streetMap && { streets: streetSource(streetMap) }),
    },
    layers: [
      { id: "ground", type: "background", paint: { "background-color": palette.land } },
      ...(withWorld ? worldLayers(palette) : []),
      ...(withSchematic ? parisLayers(palette) : []),
      ...(streetMap ? streetLayers(palette, language, WORLD_MAX_ZOOM) : []),
    ],
  };
}
