import { idSchema } from "@dish/domain/http/fields";
import { moderationStatuses } from "@dish/domain/moderation/kinds";
import { z } from "zod";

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
  /** Listed, and without an owner. */
  claimable: z.boolean(),
  ownedByViewer: z.boolean(),
  /** Of the viewer's own claim. */
  claimStatus: z.enum(["none", ...moderationStatuses]),
});

export type Place = z.output<typeof placeSchema>;
