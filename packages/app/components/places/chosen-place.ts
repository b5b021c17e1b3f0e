import type { Position } from "@dish/domain/geo/position";
import { idSchema } from "@dish/domain/http/fields";
import type { Place } from "@dish/domain/places/place";
import { newPlaceSchema } from "@dish/domain/reviews/submission";
import { z } from "zod";

const listedPlaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  position: newPlaceSchema.pick({ lat: true, lng: true }).optional(),
});

/** A listed place, or a missing one that is added with its review. */
export const chosenPlaceSchema = z.union([listedPlaceSchema, newPlaceSchema]);

export type ChosenPlace = z.output<typeof chosenPlaceSchema>;

export function chooseListed({ id, name, lat, lng }: Place): ChosenPlace {
  return { id, name, position: { lat, lng } };
}

export function listedIdOf(place: ChosenPlace | null): string | undefined {
  return place && "id" in place ? place.id : undefined;
}

export function positionOf(place: ChosenPlace): Position | undefined {
  return "id" in place ? place.position : place;
}
