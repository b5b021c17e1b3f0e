import { CommandError } from "@dish/api/platform/command-error";
import type { Position } from "@dish/domain/geo/position";
import { z } from "zod";
import { fieldReader } from "./columns";
import type { FileRecords } from "./entry";
import { middleOf } from "./positions";

const pointSchema = z.object({ lat: z.number(), lon: z.number() });

const elementSchema = pointSchema.partial().extend({
  type: z.string(),
  id: z.int(),
  tags: z.record(z.string(), z.unknown()).nullish(),
  center: pointSchema.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  nodes: z.array(z.int()).default([]),
  members: z.array(z.object({ type: z.string(), ref: z.int() })).default([]),
});

type Element = z.output<typeof elementSchema>;

export const overpassSchema = z.object({
  elements: z.array(elementSchema),
  remark: z.string().optional(),
});

function ownPoints({ lat, lon, center, bounds }: Element): Position[] {
  if (lat !== undefined && lon !== undefined) return [{ lat, lng: lon }];
  if (center) return [{ lat: center.lat, lng: center.lon }];
  if (!bounds) return [];
  return [
    { lat: bounds.minlat, lng: bounds.minlon },
    { lat: bounds.maxlat, lng: bounds.maxlon },
  ];
}

export function overpassRecords({
  elements,
  remark,
}: z.output<typeof overpassSchema>): FileRecords {
  // A query that times out still answers 200, with part of its result.
  if (remark?.includes("error")) throw new CommandError(`Overpass did not finish: ${remark}`);
  const byId = new Map(elements.map((element) => [`${element.type}/${element.id}`, element]));

  function outlineOf(element: Element | undefined): Position[] {
    if (!element) return [];
    const own = ownPoints(element);
    if (own.length > 0) return own;
    const nodes = element.nodes.map((id) => byId.get(`node/${id}`));
    const members = element.members.map(({ type, ref }) => byId.get(`${type}/${ref}`));
    return [
      ...nodes.flatMap((node) => (node ? ownPoints(node) : [])),
      ...members.flatMap((member) => (member?.type === "relation" ? [] : outlineOf(member))),
    ];
  }

  const read = fieldReader();
  const records = elements.flatMap((element) => {
    // An element without tags is only a corner of some building.
    if (!element.tags) return [];
    const osmId = `${element.type}/${element.id}`;
    const fields = { ...read(Object.entries(element.tags)), osmId };
    return { where: osmId, fields, position: middleOf(outlineOf(element)) };
  });
  return { records, unusedColumns: read.unused() };
}
