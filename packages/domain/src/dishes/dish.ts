import { boxSchema } from "@dish/domain/geo/box";
import { idSchema } from "@dish/domain/http/fields";
import { photoFields } from "@dish/domain/media/photos";
import { openingSchema } from "@dish/domain/places/opening";
import { reviewTagSchema } from "@dish/domain/reviews/tags";
import { z } from "zod";
import { cuisineSchema } from "./cuisines";

export const dishSchema = z.object({
  id: idSchema,
  name: z.string(),
  cuisine: cuisineSchema,
  /** The plain mean, not rounded. 0 where there is no review. */
  avgRating: z.number(),
  reviewCount: z.int(),
  highlighted: z.boolean(),
  /** No longer served, and so off the map. */
  retired: z.boolean(),
  placeId: idSchema,
  placeName: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** The median of what diners paid lately, in whole units of the place's currency. */
  usualPrice: z.object({ amount: z.number(), currency: z.string() }).nullable(),
  /** What diners say of it. Nobody checks this, so it is no guarantee. */
  tags: z.array(reviewTagSchema),
  /** The viewer's published rating. */
  ownRating: z.int().nullable(),
  /** The viewer's friends who rated it: three at most, the latest first. */
  friendRatings: z.array(z.object({ id: idSchema, displayName: z.string(), rating: z.int() })),
  ...photoFields,
});

export type Dish = z.output<typeof dishSchema>;

export const pinSchema = dishSchema.extend({
  /** The number of other dishes under this pin. */
  more: z.int(),
  /** Holds every dish under this pin: what to zoom to, or to list once the map can zoom no more. */
  bounds: boxSchema,
  /** Every dish under this pin is served at `placeId`, so zooming in would not part them. */
  onePlace: z.boolean(),
  /** A meet that the viewer may see is still to start at `placeId`. */
  meetComing: z.boolean(),
});

export type Pin = z.output<typeof pinSchema>;

export const trendingDishSchema = dishSchema.extend({
  /** Approved reviews written in the last 168 hours. */
  recentReviewCount: z.int(),
  /** The sum of rating / 5 over those reviews. */
  trendingScore: z.number(),
});

export type TrendingDish = z.output<typeof trendingDishSchema>;

export const dishDetailSchema = dishSchema.extend({
  placeAddress: z.string(),
  timeZone: z.string(),
  /** Of its place, at the time of the answer. Null where the hours are unknown. */
  opening: openingSchema.nullable(),
  /** How many reviews gave one star, two stars, and so on to five. */
  spread: z.array(z.int()).length(5),
  saved: z.boolean(),
});

export type DishDetail = z.output<typeof dishDetailSchema>;

export const dishPhotoSchema = z.object({ reviewId: idSchema, ...photoFields });

export type DishPhoto = z.output<typeof dishPhotoSchema>;
