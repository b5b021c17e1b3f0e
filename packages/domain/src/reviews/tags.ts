import { z } from "zod";

/** What a diner says of a dish. Nobody checks it, so it is never a guarantee. */
export const reviewTags = [
  "vegetarian",
  "vegan",
  "halal",
  "kosher",
  "gluten_free",
  "spicy",
] as const;

export const reviewTagSchema = z.enum(reviewTags);

export type ReviewTag = z.output<typeof reviewTagSchema>;
