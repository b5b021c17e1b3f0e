import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { Position } from "@dish/domain/geo/position";
import { z } from "zod";

/** OpenStreetMap's `diet:*` codes. */
export const diets = ["vegetarian", "vegan", "halal", "kosher", "gluten_free"] as const;
export const dietSchema = z.enum(diets);
export type Diet = z.output<typeof dietSchema>;

export const wheelchairSchema = z.enum(["yes", "limited", "no"]);
export type WheelchairAccess = z.output<typeof wheelchairSchema>;

export interface PlaceDetails {
  openingHours: string | null;
  phone: string | null;
  website: string | null;
  cuisine: Cuisine | null;
  serves: string[];
  diets: Diet[];
  wheelchair: WheelchairAccess | null;
  otherNames: string[];
}

/** All that a source, an owner or a moderator can say of a place. */
export interface PlaceFacts extends PlaceDetails, Position {
  name: string;
  nameKey: string;
  address: string;
}
