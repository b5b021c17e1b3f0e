import { idSchema } from "@dish/domain/http/fields";
import { photoFields } from "@dish/domain/media/photos";
import { dietSchema } from "@dish/domain/places/details";
import { placeSchema } from "@dish/domain/places/place";
import { z } from "zod";
import { cuisineSchema } from "./cuisines";

/** From this zoom on, the map shows the places that have no dish. */
export const DOTS_FROM_ZOOM = 16;

export const switchParam = z.enum(["true", "false"]);

/** What narrows places as well as dishes. */
export const placeFilters = z.object({
  cuisine: cuisineSchema.optional(),
  diet: dietSchema.optional(),
  /** `true` drops what is known to be closed now. */
  open: switchParam.optional(),
});

export type PlaceFilters = z.output<typeof placeFilters>;

export const dotSchema = placeSchema.pick({ id: true, name: true, lat: true, lng: true });

export type Dot = z.output<typeof dotSchema>;

export const nearbyPlaceSchema = dotSchema.extend(
  placeSchema.pick({ cuisine: true, diets: true, opening: true, source: true }).shape,
);

export type NearbyPlace = z.output<typeof nearbyPlaceSchema>;

export function passesFilters(place: NearbyPlace, { cuisine, diet, open }: PlaceFilters): boolean {
  return (
    (!cuisine || place.cuisine === cuisine) &&
    (!diet || place.diets.includes(diet)) &&
    !(open === "true" && place.opening?.open === false)
  );
}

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
