import { describe, expect, test } from "vitest";
import { readPlaceFile } from "./read";

const read = (text: string, columns = {}) => readPlaceFile(text, "city", columns);
const fromJson = (json: object) => read(JSON.stringify(json));

describe("CSV", () => {
  test.each([
    ["commas", 'name,lat,lng,address\n"Le Bœuf, enfin",48.85,2.35,1 rue Haute\nW,-33.9,151.2,\n'],
    [
      "semicolons and decimal commas",
      "Nom;Latitude;Longitude;Adresse\r\nLe Bœuf, enfin;48,85;2,35;1 rue Haute\r\nW;-33,9;151,2;",
    ],
    [
      "tabs, capitals and padding",
      "NAME \tLAT\tLON\tADDRESS\rLe Bœuf, enfin\t 48.85 \t2.35\t1 rue Haute\rW\t-33.9\t151.2",
    ],
    [
      "a title and blank rows",
      'Our "best", 2026\n;;;\n\nname;y;x;address\n;;;\nLe Bœuf, enfin;48.85;2.35;1 rue Haute\n\nW;-33.9;151.2;\n',
    ],
    [
      "a pair under any header",
      "Nom restaurant ;tt;adresse\nLe Bœuf, enfin;48.85,2.35;1 rue Haute\nW;-33.9, 151.2;",
    ],
    [
      "well-known text",
      "name|geometry|address\nLe Bœuf, enfin|POINT (2.35 48.85)|1 rue Haute\nW|POINT(151.2 -33.9)|",
    ],
  ])("reads the same with %s", (_, text) => {
    expect(read(text)).toMatchObject({
      skips: [],
      entries: [
        { name: "Le Bœuf, enfin", lat: 48.85, lng: 2.35, address: "1 rue Haute", providerId: null },
        { name: "W", lat: -33.9, lng: 151.2, address: "", source: "city" },
      ],
    });
  });

  test("lists the columns when one is not recognised, and then takes its name", () => {
    const text = "Lokal;Breite;Länge\nZum Bären;52.5;13.4";
    expect(() => read(text)).toThrow(/--name-column[\s\S]*"Lokal", "Breite", "Länge"/);
    expect(() => read(text, { name: "lokal" })).toThrow("--lat-column");
    expect(() => read(text, { name: "Kneipe" })).toThrow('no column "Kneipe"');
    expect(read(text, { name: "lokal", lat: "Breite", lng: "Länge" }).entries).toMatchObject([
      { name: "Zum Bären", lat: 52.5, lng: 13.4 },
    ]);
  });

  test("says why each row is skipped", () => {
    const { entries, skips } = read(
      "name,lat,lng\n,1,1\nA,,\nB,6862000,652000\nC,0,0\nD\0,1,1\nE,1,1",
    );
    expect(entries).toMatchObject([{ name: "E" }]);
    expect(skips.map(({ where, reason }) => `${where}: ${reason}`)).toEqual([
      "line 2: no name",
      "line 3: no position",
      "line 4: position not in decimal degrees",
      "line 5: position not in decimal degrees",
      "line 6: name blank, over 100 characters or with control characters",
    ]);
  });

  test("reads through what spreadsheets and dataframes do to ids, numbers and gaps", () => {
    const text =
      'osmid,name,lat,lon,addr:housenumber,addr:street,addr:city\n"1,234,567",None,1,1,8.0,Rue Basse,NaN';
    expect(read(text).entries).toMatchObject([
      { providerId: "node/1234567", name: "None", address: "8 Rue Basse" },
    ]);
  });

  test("gives a bare OpenStreetMap id to a node, unless a column has its type", () => {
    const text = "osmid,element_type,name,lat,lon\n1,,A,1,1\n2.0,way,B,1,1\nr3,,C,1,1";
    expect(read(text).entries.map((entry) => entry.providerId)).toEqual([
      "node/1",
      "way/2",
      "relation/3",
    ]);
  });
});

test.each([
  ["", "empty"],
  ["name,lat,lng\nFish, chips,48.8,2.3", "Line 2 has 4 values under 3 columns"],
  ['name,lat,lng\n"Open,48.8,2.3\nB,1,1', "damaged"],
  ["osmid,name,lat,lng\n4.88994E+09,A,1,1", '"4.88994E+09" (line 2)'],
  ['{"elements": [{"type": "node"', "cut short"],
  ['{"elements": [], "remark": "runtime error: Query timed out"}', "Overpass did not finish"],
  ['{"places": []}', "neither Overpass's nor a GeoJSON"],
  ['<?xml version="1.0"?><osm/>', "XML"],
])("refuses %j, naming the cause", (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});

test("Overpass: finds the middle of ways and relations, and takes only named places to eat", () => {
  const { entries, skips } = fromJson({
    elements: [
      {
        type: "relation",
        id: 1,
        members: [{ type: "way", ref: 1 }],
        tags: { amenity: "cafe", name: "R" },
      },
      { type: "way", id: 1, nodes: [1, 2, 1], tags: { shop: "bakery", name: "W" } },
      {
        type: "way",
        id: 2,
        center: { lat: 5, lon: 6 },
        tags: {
          amenity: "pub",
          name: "C",
          "contact:street": "Rue Basse",
          "addr:housenumber": "3",
          "addr:city": "Lyon",
        },
      },
      { type: "node", id: 1, lat: 10, lon: 20 },
      { type: "node", id: 2, lat: 12, lon: 24, tags: { amenity: "bank", name: "B" } },
      { type: "node", id: 3, lat: 1, lon: 1, tags: { amenity: "restaurant", restaurant: "yes" } },
    ],
  });
  expect(entries).toMatchObject([
    { providerId: "relation/1", lat: 11, lng: 22, source: "openstreetmap" },
    { providerId: "way/1", lat: 11, lng: 22 },
    { providerId: "way/2", lat: 5, lng: 6, address: "3 Rue Basse, Lyon" },
  ]);
  expect(skips.map(({ reason }) => reason)).toEqual(["not a place to eat", "no name"]);
});

test("GeoJSON: reads the exports of overpass-turbo and of HOT", () => {
  const { entries } = fromJson({
    type: "FeatureCollection",
    features: [
      {
        id: "way/7",
        properties: { amenity: "restaurant", name: "A" },
        geometry: {
          type: "Polygon",
          coordinates: [
            [
              [2, 48],
              [4, 50],
              [2, 48],
            ],
          ],
        },
      },
      {
        properties: {
          osm_id: 8,
          osm_type: "nodes",
          amenity: null,
          shop: "pastry",
          name: "B",
          addr_street: "Rue Basse",
          addr_housenumber: null,
        },
        geometry: { type: "Point", coordinates: ["2.3", "48.8"] },
      },
    ],
  });
  expect(entries).toMatchObject([
    { providerId: "way/7", lat: 49, lng: 3 },
    { providerId: "node/8", lat: 48.8, lng: 2.3, address: "Rue Basse" },
  ]);
});
