import { CommandError, reasonOf } from "@dish/api/platform/command-error";
import type { z } from "zod";
import type { NamedColumns } from "./columns";
import { csvRecords } from "./csv";
import { type Entry, entriesOf, type FileRecords, type Skip } from "./entry";
import { geoJsonRecords, geoJsonSchema } from "./geojson";
import { overpassRecords, overpassSchema } from "./overpass";

export interface PlaceFile {
  entries: Entry[];
  skips: Skip[];
  unusedColumns: string[];
}

function parsedJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CommandError(`The JSON is damaged or cut short: ${reasonOf(error)}`);
  }
}

function shaped<Shape>(schema: z.ZodType<Shape>, json: unknown): Shape {
  const { data, error } = schema.safeParse(json);
  if (data) return data;
  const issue = error?.issues[0];
  throw new CommandError(
    `The JSON is neither Overpass's nor a GeoJSON FeatureCollection. ${issue?.message} at "${issue?.path.join(".")}".`,
  );
}

function recordsIn(text: string, columns: NamedColumns): FileRecords {
  if (/^\s*</.test(text)) {
    throw new CommandError(
      "The file is XML or HTML. Ask Overpass for [out:json], or export GeoJSON or CSV.",
    );
  }
  if (!/^\s*(\{|\[\s*[{[\]])/.test(text)) return csvRecords(text, columns);
  const json = parsedJson(text);
  return json instanceof Object && "elements" in json
    ? overpassRecords(shaped(overpassSchema, json))
    : geoJsonRecords(shaped(geoJsonSchema, json), columns);
}

/** Reads Overpass JSON, GeoJSON or CSV, told apart by content. */
export function readPlaceFile(text: string, source: string, columns: NamedColumns = {}): PlaceFile {
  const { records, unusedColumns } = recordsIn(text, columns);
  const read = entriesOf(records, source);
  return {
    unusedColumns,
    entries: read.filter((item) => "name" in item),
    skips: read.filter((item) => "reason" in item),
  };
}
