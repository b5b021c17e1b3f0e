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
  hours: "openinghours hours horaires horairesdouverture heuresdouverture",
  phone: "phone contactphone telephone tel phonenumber contactmobile mobile",
  website: "website contactwebsite siteweb siteinternet url web",
  cuisine: "cuisine cuisines typedecuisine",
  wheelchair: "wheelchair",
  vegetarian: "dietvegetarian vegetarian",
  vegan: "dietvegan vegan",
  halal: "diethalal halal",
  kosher: "dietkosher kosher",
  gluten_free: "dietglutenfree glutenfree",
  otherNames: "altname shortname officialname intname locname oldname othernames",
};

export type Part = keyof typeof KNOWN_HEADERS;

/** The parts whose column the operator can name. */
export const nameableParts = [
  "name",
  "lat",
  "lng",
  "position",
  "address",
  "id",
  "hours",
  "phone",
  "website",
  "cuisine",
] as const;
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

/** `name:en` and the like. */
const NAME_IN_A_LANGUAGE = /^name[:_][a-z]{2}([-_]\w+)?$/i;
/** Overpass's own CSV, whose `@` a header's key leaves out. */
const OVERPASS_ID = "@id";
const OSM_TYPE = /^(n|w|r|(node|way|relation)s?(_\w+)?)$/i;

const NO_VALUE = /^(null|nan|none|#?n\/?a|\\N)$/i;
const IN_THOUSANDS = /^\d{1,3}([,. ]\d{3})+$/;
const NUMBERED_PARTS: Part[] = ["id", "osmId", "postcode"];

/** Undoes what databases, dataframes and spreadsheets write for no value and for whole numbers. */
function textOf(value: unknown, part: Part): string {
  const text = typeof value === "string" || typeof value === "number" ? `${value}`.trim() : "";
  if (part === "name") return text;
  if (part === "osmType" && !OSM_TYPE.test(text)) return "";
  const plain = ["address", "street", "otherNames"].includes(part) ? text : text.normalize("NFKC");
  if (NO_VALUE.test(plain)) return "";
  const whole = plain.replace(/^(\d+)[.,]00?$/, "$1");
  return NUMBERED_PARTS.includes(part) && IN_THOUSANDS.test(whole)
    ? whole.replace(/\D/g, "")
    : whole;
}

interface Column {
  part?: Part;
  rank: number;
  filled: number;
  used: boolean;
}

export interface FieldReader {
  (record: [string, unknown][]): Fields;
  /** The headers that had values of which none was taken, the fullest first. */
  unused(): string[];
}

/** Reads records by their headers. Of a part's headers, the likeliest with a value wins. */
export function fieldReader(named: NamedColumns = {}): FieldReader {
  const parts = new Map([...PARTS].filter(([, { part }]) => !named[part]));
  for (const [part, header] of Object.entries(named)) {
    if (header) parts.set(headerKey(header), { part: part as Part, rank: 0 });
  }
  const columns = new Map<string, Column>();

  function columnOf(header: string): Column {
    const known = columns.get(header);
    if (known) return known;
    const alias = header.trim() === OVERPASS_ID && !named.id ? "osmid" : headerKey(header);
    const meaning =
      parts.get(alias) ??
      (NAME_IN_A_LANGUAGE.test(header.trim()) ? PARTS.get("altname") : undefined);
    const column = { rank: 0, ...meaning, filled: 0, used: false };
    columns.set(header, column);
    return column;
  }

  function read(record: [string, unknown][]): Fields {
    const fields: Fields = {};
    const winners = new Map<Part, Column>();
    for (const [header, value] of record) {
      if (value === null || value === undefined || value === "") continue;
      const column = columnOf(header);
      column.filled += 1;
      const { part, rank } = column;
      const text = part && textOf(value, part);
      if (!part || !text) continue;
      if (part === "otherNames") {
        fields.otherNames = fields.otherNames ? `${fields.otherNames};${text}` : text;
        column.used = true;
      } else if (rank < (winners.get(part)?.rank ?? Infinity)) {
        fields[part] = text;
        winners.set(part, column);
      }
    }
    for (const column of winners.values()) column.used = true;
    // Among OpenStreetMap's tags, `restaurant` and the like say something else.
    if ((fields.amenity ?? fields.shop) && winners.get("name") === columns.get("restaurant"))
      fields.name = undefined;
    return fields;
  }

  const unused = () =>
    [...columns]
      .filter(([header, { used }]) => !used && header.trim())
      .sort(([, one], [, other]) => other.filled - one.filled)
      .map(([header]) => header.trim());
  return Object.assign(read, { unused });
}
