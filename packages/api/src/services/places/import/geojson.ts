import type { Position } from "@dish/domain/geo/position";
import { z } from "zod";
import { fieldReader, type NamedColumns } from "./columns";
import type { FileRecords } from "./entry";
import { degrees, middleOf } from "./positions";

export const geoJsonSchema = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: z.object({ coordinates: z.unknown().optional() }).nullish(),
    }),
  ),
});

/** A multipolygon nests its points three lists deep. */
function pointsIn(coordinates: unknown, depth = 3): Position[] {
  if (!Array.isArray(coordinates) || depth < 0) return [];
  const [lng, lat] = coordinates;
  if (!Array.isArray(lng))
    return coordinates.length > 0 ? [{ lat: degrees(`${lat}`), lng: degrees(`${lng}`) }] : [];
  return coordinates.flatMap((inner) => pointsIn(inner, depth - 1));
}

export function geoJsonRecords(
  { features }: z.output<typeof geoJsonSchema>,
  named: NamedColumns,
): FileRecords {
  const read = fieldReader(named);
  const records = features.map(({ id, properties, geometry }, index) => {
    // osmtogeojson nests the tags, unless told to flatten them.
    const tags = Object.entries(properties?.tags instanceof Object ? properties.tags : {});
    return {
      where: `feature ${index + 1}`,
      fields: read([["id", id], ...Object.entries(properties ?? {}), ...tags]),
      position: middleOf(pointsIn(geometry?.coordinates)),
    };
  });
  return { records, unusedColumns: read.unused().filter((header) => header !== "tags") };
}
