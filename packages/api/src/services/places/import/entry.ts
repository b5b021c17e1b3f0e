import { CommandError } from "@dish/api/platform/command-error";
import type { Position } from "@dish/domain/geo/position";
import type { PlaceDetails } from "@dish/domain/places/details";
import { OPENSTREETMAP } from "@dish/domain/places/place";
import { nameKey } from "@dish/domain/text/name-key";
import { lineOfText } from "@dish/domain/text/user-text";
import type { Fields } from "./columns";
import { detailsOf } from "./details";
import { isOnEarth } from "./positions";

/** One record of a file, in any format. */
export interface FileRecord {
  /** Such as "line 12", for messages. */
  where: string;
  fields: Fields;
  position: Position | undefined;
}

export interface FileRecords {
  records: FileRecord[];
  unusedColumns: string[];
}

export interface Entry extends Position, Partial<PlaceDetails> {
  where: string;
  source: string;
  providerId: string | null;
  name: string;
  nameKey: string;
  address: string;
}

export interface Skip {
  where: string;
  reason: string;
}

const FOOD_AMENITIES = /\b(restaurant|fast_food|cafe|pub|bar|biergarten|food_court|ice_cream)\b/i;
const FOOD_SHOPS = /\b(bakery|pastry|deli|confectionery|chocolate|cheese|ice_cream|coffee|tea)\b/i;
const OSM_ID = /^(?:(node|way|relation|n|w|r)s?[/ ]?)?(\d+)$/i;
const ROUNDED_BY_SPREADSHEET = /^\d[.,]\d+E\+\d+$/i;

const nameSchema = lineOfText(1, 100);
const addressSchema = lineOfText(0, 200);

/** Its tags prove nothing: any file may have an `amenity` column, beside ids that are row numbers. */
function isFromOpenStreetMap({ osmId, osmType = "", id = "" }: Fields, source: string): boolean {
  const typed = /^(node|way|relation)\//i.test(id) || /^(node|way|relation)/i.test(osmType);
  return Boolean(osmId) || typed || source.toLowerCase() === OPENSTREETMAP;
}

function openStreetMapId({ where, fields }: FileRecord): string | null {
  const id = fields.osmId ?? fields.id;
  if (!id) return null;
  const [, type = fields.osmType ?? "", number] = OSM_ID.exec(id) ?? [];
  if (!number) throw new CommandError(`The id "${id}" (${where}) is not an OpenStreetMap id.`);
  const kind = /^w/i.test(type) ? "way" : /^r/i.test(type) ? "relation" : "node";
  return `${kind}/${BigInt(number)}`;
}

function addressOf({ address, number, street, postcode, city }: Fields): string {
  const first = address ?? (street && [number, street].filter(Boolean).join(" "));
  if (!first) return "";
  const parts = nameKey(first).split(/,\s*/).slice(1).join();
  const town = [postcode, city].filter((part) => part && !parts.includes(nameKey(part))).join(" ");
  return addressSchema.safeParse(town ? `${first}, ${town}` : first).data ?? "";
}

function entryOf(record: FileRecord, source: string, tagged: boolean): Entry | Skip {
  const { where, fields, position } = record;
  const servesFood =
    FOOD_AMENITIES.test(fields.amenity ?? "") || FOOD_SHOPS.test(fields.shop ?? "");
  if (tagged && !servesFood) return { where, reason: "not a place to eat" };
  if (!fields.name) return { where, reason: "no name" };
  const { data: name } = nameSchema.safeParse(fields.name);
  if (!name) return { where, reason: "name blank, over 100 characters or with control characters" };
  if (!position) return { where, reason: "no position" };
  if (!isOnEarth(position)) return { where, reason: "position not in decimal degrees" };

  const id = fields.osmId ?? fields.id ?? "";
  if (ROUNDED_BY_SPREADSHEET.test(id)) {
    throw new CommandError(
      `A spreadsheet has rounded the id "${id}" (${where}). Export the file again, with that column as text.`,
    );
  }
  const identity = isFromOpenStreetMap(fields, source)
    ? { source: OPENSTREETMAP, providerId: openStreetMapId(record) }
    : { source, providerId: fields.id ? `${source}/${fields.id}` : null };
  if (identity.providerId && !addressSchema.safeParse(identity.providerId).success) {
    return { where, reason: "id over 200 characters or with control characters" };
  }
  return {
    where,
    ...identity,
    ...position,
    name,
    nameKey: nameKey(name),
    address: addressOf(fields),
    ...detailsOf(fields, name, position),
  };
}

/** `source` names the origin of records that are not OpenStreetMap's. */
export function entriesOf(records: FileRecord[], source: string): (Entry | Skip)[] {
  // An export without these tags cannot be filtered, and is taken to hold only places to eat.
  const tagged = records.some(({ fields }) => fields.amenity ?? fields.shop);
  return records.map((record) => entryOf(record, source, tagged));
}
