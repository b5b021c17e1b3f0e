import { idSchema } from "@dish/domain/http/fields";
import { photoFields } from "@dish/domain/media/photos";
import { placeSchema } from "@dish/domain/places/place";
import { z } from "zod";

/** From this zoom on, the map shows the places that have no dish. */
export const DOTS_FROM_ZOOM = 16;

export const dotSchema = placeSchema.pick({ id: true, name: true, lat: true, lng: true });

export type Dot = z.output<typeof dotSchema>;

export const nearbyPlaceSchema = dotSchema.extend(
  placeSchema.pick({ cuisine: true, opening: true, source: true }).shape,
);

export type NearbyPlace = z.output<typeof nearbyPlaceSchema>;

export const waitingPinSchema = z.object({
  reviewId: idSchema,
  dishName: z.string(),
  placeId: idSchema,
  placeName: z.string(),
  lat: z.number(),
  lng: z.number(),
  ...photoFields,
});

export type WaitingPin = z.output<typeof waitingPinSchema>;
