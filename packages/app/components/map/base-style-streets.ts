import type { StreetMapInfo } from "@dish/domain/server/endpoints";
import type { ExpressionSpecification, LayerSpecification, SourceSpecification } from "maplibre-gl";
import { type LayerBase, names, type Palette } from "./base-style-parts";

export function streetSource({
  bounds: { west, south, east, north },
  maxZoom,
  edition,
}: StreetMapInfo): SourceSpecification {
  return {
    type: "vector",
    tiles: [`${window.location.origin}/base-map/streets/{z}/{x}/{y}?edition=${edition}`],
    bounds: [west, south, east, north],
    maxzoom: maxZoom,
  };
}

const GREEN = [
  "park",
  "garden",
  "wood",
  "forest",
  "grass",
  "cemetery",
  "golf_course",
  "nature_reserve",
  "national_park",
  "pitch",
  "playground",
  "scrub",
];

const isKind = (...kinds: string[]): ExpressionSpecification => [
  "in",
  ["get", "kind"],
  ["literal", kinds],
];
const isDetail = (...details: string[]): ExpressionSpecification => [
  "in",
  ["get", "kind_detail"],
  ["literal", details],
];
const isShape = (type: string): ExpressionSpecification => ["==", ["geometry-type"], type];
const isAboveGround: ExpressionSpecification = ["!", ["has", "is_tunnel"]];

/** Protomaps' basemap, without its shops and restaurants: ours are the only ones on the map. */
export function streetLayers(
  palette: Palette,
  language: string,
  firstZoom: number,
): LayerSpecification[] {
  const { land, water, park, building, lane, road, motorway, edge, name, parkName, waterName } =
    palette;
  let count = 0;

  function from(layer: string, filters: ExpressionSpecification[], minzoom = firstZoom): LayerBase {
    return {
      id: `streets-${count++}`,
      source: "streets",
      "source-layer": layer,
      filter: ["all", ...filters],
      minzoom,
    };
  }

  function area(layer: LayerBase, colour: string): LayerSpecification {
    return { ...layer, type: "fill", paint: { "fill-color": colour } };
  }

  /** `width` is in points at zoom 13, and `closeWidth` at zoom 18. */
  function line(
    layer: LayerBase,
    colour: string,
    width: number,
    closeWidth: number,
  ): LayerSpecification {
    return {
      ...layer,
      type: "line",
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": colour,
        "line-width": [
          "interpolate",
          ["exponential", 1.6],
          ["zoom"],
          10,
          width / 3,
          13,
          width,
          18,
          closeWidth,
        ],
      },
    };
  }

  const roads = (filter: ExpressionSpecification, minzoom?: number) =>
    from("roads", [filter, isAboveGround], minzoom);
  const isService = isDetail("service");
  const isMinor: ExpressionSpecification = [
    "any",
    ["all", isKind("minor_road"), ["!", isService]],
    isDetail("pedestrian"),
  ];
  const isPath: ExpressionSpecification = [
    "all",
    ["any", isKind("path"), isService],
    ["!", isDetail("sidewalk", "crossing", "corridor")],
  ];
  const alongTheWay = {
    "symbol-placement": "line",
    "text-size": ["interpolate", ["linear"], ["zoom"], 14, 11, 18, 13],
  } satisfies Parameters<typeof names>[2];
  const translated: Parameters<typeof names>[2] = {
    "text-field": ["coalesce", ["get", `name:${language}`], ["get", "name"]],
  };

  return [
    area(from("landuse", [isKind(...GREEN)]), park),
    area(from("water", [isShape("Polygon")]), water),
    line(
      from("water", [isShape("LineString"), isKind("river", "canal"), isAboveGround]),
      water,
      2,
      10,
    ),
    area(from("buildings", [isKind("building")], 15), building),
    line(roads(isDetail("rail")), edge, 1.5, 4),
    line(roads(isPath, 14), lane, 0.4, 6),
    line(roads(isKind("major_road")), edge, 4.4, 36),
    line(roads(isMinor, 12), road, 1.4, 22),
    line(roads(isKind("major_road")), road, 3.2, 33),
    line(roads(isKind("highway")), edge, 5.5, 36),
    line(roads(isKind("highway")), motorway, 4.2, 33),
    names(roads(isMinor, 14), [name, road], alongTheWay),
    names(roads(isKind("major_road", "highway"), 12.5), [name, road], alongTheWay),
    names(from("water", [isShape("Point")], 12), [waterName, water], {
      ...translated,
      "text-max-width": 7,
    }),
    names(
      from("pois", [isKind("park"), [">=", ["zoom"], ["get", "min_zoom"]]], 13),
      [parkName, park],
      { "text-max-width": 7, "text-padding": 12 },
    ),
    names(from("pois", [isKind("station")], 14), [name, land], { "text-max-width": 7 }),
    names(
      { ...from("places", [isKind("neighbourhood", "macrohood")], 11), maxzoom: 15 },
      [name, land],
      {
        "text-transform": "uppercase",
        "text-letter-spacing": 0.12,
        "text-size": 10,
        "text-padding": 8,
      },
    ),
    names({ ...from("places", [isKind("locality")]), maxzoom: 14 }, [name, land], {
      ...translated,
      "text-size": 13,
      "symbol-sort-key": ["get", "min_zoom"],
    }),
  ];
}
