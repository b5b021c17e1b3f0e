import { nameKey } from "@dish/domain/text/name-key";

/** The headers, tags and properties that each part of a place goes by, the likeliest first. */
const KNOWN_HEADERS = {
  name: "name nom placename restaurantname nomrestaurant nomdurestaurant restaurant etablissement nometablissement nomdeletablissement enseigne title",
  lat: "lat latitude y ylat",
  lng: "lng lon long longitude x xlong",
  position:
    "position coordinates coordonnees location geopoint2d geopoint latlng latlon geometry wkt",
  id: "id identifiant",
  osmId: "osmid idosm",
  osmType: "osmtype elementtype element type",
  address: "address adresse addrfull fulladdress streetaddress",
  number: "addrhousenumber contacthousenumber housenumber numero",
  street: "addrstreet contactstreet addrplace street rue",
  postcode: "addrpostcode contactpostcode postcode postalcode zip zipcode codepostal cp",
  city: "addrcity contactcity city town ville commune",
  amenity: "amenity",
  shop: "shop",
};

export type Part = keyof typeof KNOWN_HEADERS;

/** The parts whose column the operator can name. */
export const nameableParts = ["name", "lat", "lng", "position", "address", "id"] as const;
export type NamedColumns = Partial<Record<Part, string>>;

export type Fields = Partial<Record<Part, string>>;

const PARTS = new Map(
  Object.entries(KNOWN_HEADERS).flatMap(([part, headers]) =>
    headers.split(" ").map((header, rank) => [header, { part: part as Part, rank }] as const),
  ),
);

/** Letter case, accents, punctuation and a unit in brackets make no difference. */
export function headerKey(header: string): string {
  return nameKey(header).replace(/\(.*\)|[^\p{L}\p{N}]/gu, "");
}

const NO_VALUE = /^(null|nan|none|#?n\/?a|\\N)$/i;
const IN_THOUSANDS = /^\d{1,3}([,. ]\d{3})+$/;
const NUMBERED_PARTS: Part[] = ["id", "osmId", "postcode"];

/** Undoes what databases, dataframes and spreadsheets write for no value and for whole numbers. */
function textOf(value: unknown, part: Part): string {
  const text = typeof value === "string" || typeof value === "number" ? `${value}`.trim() : "";
  if (part === "name") return text;
  const plain = part === "address" || part === "street" ? text : text.normalize("NFKC");
  if (NO_VALUE.test(plain)) return "";
  const whole = plain.replace(/^(\d+)[.,]00?$/, "$1");
  return NUMBERED_PARTS.includes(part) && IN_THOUSANDS.test(whole)
    ? whole.replace(/\D/g, "")
    : whole;
}

/** Reads records by their headers. Of a part's headers, the likeliest with a value wins. */
export function fieldReader(named: NamedColumns = {}): (record: [string, unknown][]) => Fields {
  const parts = new Map([...PARTS].filter(([, { part }]) => !named[part]));
  for (const [part, header] of Object.entries(named)) {
    if (header) parts.set(headerKey(header), { part: part as Part, rank: 0 });
  }
  const keys = new Map<string, string>();

  return (record) => {
    const fields: Fields = {};
    const ranks: Partial<Record<Part, number>> = {};
    for (const [header, value] of record) {
      const key = keys.get(header) ?? headerKey(header);
      keys.set(header, key);
      const known = parts.get(key);
      if (!known || known.rank >= (ranks[known.part] ?? Infinity)) continue;
      const text = textOf(value, known.part);
      if (!text) continue;
      fields[known.part] = text;
      ranks[known.part] = known.rank;
    }
    // Among OpenStreetMap's tags, `restaurant` and the like say something else.
    if ((fields.amenity ?? fields.shop) && ranks.name) fields.name = undefined;
    return fields;
  };
}
