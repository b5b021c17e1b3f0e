import type { BaseMapFeature } from "@dish/domain/base-map/endpoints";

export function feature(
  properties: BaseMapFeature["properties"],
  type: "Point" | "LineString" | "MultiLineString" | "Polygon" | "MultiPolygon",
  coordinates: unknown[],
): BaseMapFeature {
  return { type: "Feature", properties, geometry: { type, coordinates } };
}
