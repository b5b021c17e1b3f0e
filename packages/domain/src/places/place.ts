import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { idSchema } from "@dish/domain/http/fields";
import { moderationStatuses } from "@dish/domain/moderation/kinds";
import { z } from "zod";
import { dietSchema, wheelchairSchema } from "./details";
import { openingSchema } from "./opening";
import { dayHoursSchema } from "./week";

/** The `source` of places that must be shown with the OpenStreetMap credit. */
export const OPENSTREETMAP = "openstreetmap";
export const OPENSTREETMAP_COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";

/** The `source` of the demo's fictional places. */
export const MADE_UP = "made-up";

/** A place has no rating of its own, and never tells who owns it. */
export const placeSchema = z.object({
  id: idSchema,
  providerId: z.string().nullable(),
  source: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Empty where unknown. */
  address: z.string(),
  timeZone: z.string(),
  /** ISO 4217. Null at sea. */
  currency: z.string().nullable(),
  /** In OpenStreetMap's `opening_hours` syntax. */
  openingHours: z.string().nullable(),
  /** At the time of the answer. Null where the hours are unknown or unreadable. */
  opening: openingSchema.nullable(),
  /** In international form, such as `+33 1 99 00 12 34`. */
  phone: z.string().nullable(),
  /** Always http or https. */
  website: z.string().nullable(),
  cuisine: cuisineSchema.nullable(),
  /** The diets that it has options for. */
  diets: z.array(dietSchema),
  wheelchair: wheelchairSchema.nullable(),
  otherNames: z.array(z.string()),
  /** For good. It is then in no list, and keeps its page. */
  closed: z.boolean(),
  /** Listed, and without an owner. */
  claimable: z.boolean(),
  ownedByViewer: z.boolean(),
  /** Of the viewer's own claim. */
  claimStatus: z.enum(["none", ...moderationStatuses]),
});

export type Place = z.output<typeof placeSchema>;

/** What an owner writes freely, which others see only once it is checked. */
const ownersWordsSchema = z
  .object({ website: z.string(), otherNames: z.array(z.string()) })
  .partial();

export type OwnersWords = z.output<typeof ownersWordsSchema>;

export const placeDetailSchema = placeSchema.extend({
  /** Today and the next six days. Null where the hours are unknown or unreadable. */
  week: z.array(dayHoursSchema).nullable(),
  /** For its owner alone. */
  beingChecked: ownersWordsSchema.nullable(),
});

export type PlaceDetail = z.output<typeof placeDetailSchema>;
