import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { breaks } from "@dish/domain/http/field-rules";
import { daySchema, idSchema, latitudeSchema, longitudeSchema } from "@dish/domain/http/fields";
import { lineOfText, proseText } from "@dish/domain/text/user-text";
import { z } from "zod";
import { reviewTagSchema, reviewTags } from "./tags";

export const REVIEW_TEXT_LIMIT = 1000;

/** Enough for a banquet in rupiah. */
const PRICE_LIMIT = 99_999_999;

export const dishNameSchema = lineOfText(2, 60);

export const newPlaceSchema = z.object({
  name: lineOfText(2, 100),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: lineOfText(0, 200).optional(),
});

export type NewPlace = z.output<typeof newPlaceSchema>;

export const opinionSchema = z.object({
  rating: z.int().min(1).max(5),
  text: proseText(0, REVIEW_TEXT_LIMIT).nullish(),
  eatenOn: daySchema.refine((day) => day >= "2000-01-01", breaks("impossible_date")).optional(),
  /** What the dish cost, in the place's currency. */
  price: z.number().min(0.01).max(PRICE_LIMIT).nullish(),
  tags: z
    .array(reviewTagSchema)
    .max(reviewTags.length)
    .overwrite((given) => reviewTags.filter((tag) => given.includes(tag)))
    .optional(),
});

/** A listed dish, or a name and a cuisine at a listed or a new place. */
export const dishChoiceSchema = z.object({
  dishId: idSchema.optional(),
  dishName: dishNameSchema.optional(),
  cuisine: cuisineSchema.optional(),
  placeId: idSchema.optional(),
  place: newPlaceSchema.optional(),
});

export type DishChoice = z.output<typeof dishChoiceSchema>;

export const reviewSubmissionSchema = z
  .object({
    /** Chosen by the sender. Sending it again corrects that visit, where it would add another. */
    visitId: idSchema.optional(),
    mediaId: idSchema,
    ...opinionSchema.shape,
    ...dishChoiceSchema.shape,
  })
  .refine(({ dishId, dishName }) => dishId ?? dishName, breaks("required", "dishName"))
  .refine(({ dishId, cuisine }) => dishId ?? cuisine, breaks("required", "cuisine"))
  .refine(
    ({ dishId, placeId, place }) => dishId ?? placeId ?? place,
    breaks("required", "placeId"),
  );

export type ReviewSubmission = z.output<typeof reviewSubmissionSchema>;

/** The photo, the dish, the day, the price and the tags stay as they were unless given. */
export const reviewEditSchema = z.object({
  mediaId: idSchema.optional(),
  ...opinionSchema.shape,
  ...dishChoiceSchema.shape,
});

export type ReviewEdit = z.output<typeof reviewEditSchema>;
