import { endpoint } from "@dish/domain/http/endpoint";
import { listOf } from "@dish/domain/http/fields";
import { z } from "zod";

const featureSchema = z.object({
  type: z.literal("Feature"),
  properties: z.object({
    kind: z.enum([
      "land",
      "border",
      "city",
      "water",
      "canal",
      "park",
      "railway",
      "lane",
      "street",
      "boulevard",
      "motorway",
      "district",
      "landmark",
    ]),
    name: z.string().optional(),
    /** For a name: the zoom from which it shows, and its turn where two collide. */
    fromZoom: z.number().optional(),
  }),
  geometry: z.object({ type: z.string(), coordinates: z.array(z.unknown()) }),
});

export type BaseMapFeature = z.output<typeof featureSchema>;
export type BaseMapKind = BaseMapFeature["properties"]["kind"];

export const getBaseMap = endpoint({
  method: "get",
  path: "/base-map/:sheet",
  summary:
    "GeoJSON for the browser's map: coasts, borders and cities, or the demo's schematic of Paris",
  access: "public",
  shows: [],
  params: z.object({ sheet: z.enum(["world", "paris"]) }),
  response: z.object({ type: z.literal("FeatureCollection"), features: z.array(featureSchema) }),
});

const citySchema = z.object({
  name: z.string(),
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export type City = z.output<typeof citySchema>;

export const searchCities = endpoint({
  method: "get",
  path: "/cities",
  summary: "Cities and towns that match `q`, or France's largest without it",
  access: "public",
  shows: [],
  query: z.object({ q: z.string().max(100).optional(), language: z.enum(["en", "fr"]).optional() }),
  response: listOf(citySchema),
});
