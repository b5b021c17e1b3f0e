import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { dishSchema } from "@dish/domain/dishes/dish";
import { personSchema } from "@dish/domain/people/person";
import { z } from "zod";
import { closenesses } from "./agreement";

const sharedDishSchema = dishSchema.extend({ yourRating: z.int(), theirRating: z.int() });

export type SharedDish = z.output<typeof sharedDishSchema>;

const overlapSchema = z.object({
  /** How many both have rated. */
  common: z.int(),
  /** Of those, how many they rated within one star of each other. */
  agreed: z.int(),
});

export type Overlap = z.output<typeof overlapSchema>;

/** What the viewer and another person have in common. `common` and `agreed` count the very same dishes. */
export const tasteSchema = overlapSchema.extend({
  /** The closest kind of evidence that there is. `namesakes` are the same dish at different places. */
  basis: z.enum(["dishes", "namesakes", "cuisines", "none"]),
  /** Null where too few dishes are shared to tell. */
  closeness: z.enum(closenesses).nullable(),
  /** Zeros unless the basis is `namesakes`. */
  namesakes: overlapSchema,
  /** Those that both rate well. Empty unless the basis is `cuisines`. */
  cuisines: z.array(cuisineSchema),
  /** How many dishes or namesakes both gave 4 or 5. */
  lovedCount: z.int(),
  /** The first three of those. Of namesakes, it is the one that the other person had. */
  loved: z.array(sharedDishSchema),
});

export type Taste = z.output<typeof tasteSchema>;

const favouriteSchema = dishSchema.extend({
  theirRating: z.int(),
  /** In the viewer's own Want to try. */
  saved: z.boolean(),
});

export type Favourite = z.output<typeof favouriteSchema>;

export const profileTasteSchema = tasteSchema.extend({
  /** Their favourites that are still served, and that the viewer has not rated. */
  toTry: z.array(favouriteSchema),
});

export type ProfileTaste = z.output<typeof profileTasteSchema>;

export const tasteMatchSchema = personSchema.extend({
  taste: tasteSchema.pick({ common: true, agreed: true, closeness: true }),
  /** The agreement that says the most. */
  dish: sharedDishSchema,
});

export type TasteMatch = z.output<typeof tasteMatchSchema>;

export const dishIdeaSchema = dishSchema.extend({
  /** `want_to_try` is a favourite of theirs that the viewer has saved. */
  reason: z.enum(["both_loved", "want_to_try", "their_favourite"]),
});

export type DishIdea = z.output<typeof dishIdeaSchema>;

const lovedBy = { count: z.int(), includesYou: z.boolean() };

/** Something that at least two people at a table love. */
export const tableTopicSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("dish"), name: z.string(), ...lovedBy }),
  z.object({ kind: z.literal("cuisine"), cuisine: cuisineSchema, ...lovedBy }),
]);

export type TableTopic = z.output<typeof tableTopicSchema>;
