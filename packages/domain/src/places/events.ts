import { idSchema } from "@dish/domain/http/fields";
import { z } from "zod";

export const placeMendedSchema = z.object({
  type: z.literal("place.mended"),
  change: z.enum(["corrected", "merged", "closed", "reopened"]),
  placeId: idSchema,
  placeName: z.string(),
  reason: z.string().optional(),
});

export type PlaceMended = z.output<typeof placeMendedSchema>;
