import { z } from "zod";

/** OpenStreetMap's codes, the most common first. */
export const cuisines = [
  "french",
  "italian",
  "japanese",
  "chinese",
  "vietnamese",
  "indian",
  "thai",
  "korean",
  "lebanese",
  "moroccan",
  "mexican",
  "american",
  "spanish",
  "greek",
  "turkish",
  "portuguese",
  "african",
  "ethiopian",
  "peruvian",
  "brazilian",
  "caribbean",
  "german",
  "british",
  "ukrainian",
  "other",
] as const;

export const cuisineSchema = z.enum(cuisines);
export type Cuisine = z.output<typeof cuisineSchema>;
