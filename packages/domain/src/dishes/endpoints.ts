import { boxParam } from "@dish/domain/geo/box";
import { endpoint } from "@dish/domain/http/endpoint";
import {
  idParams,
  idSchema,
  listOf,
  pageQuery,
  positionQuery,
  queryNumber,
} from "@dish/domain/http/fields";
import { allTopics } from "@dish/domain/http/topics";
import { dishNameSchema } from "@dish/domain/reviews/submission";
import { lineOfText } from "@dish/domain/text/user-text";
import { z } from "zod";
import { cuisineSchema } from "./cuisines";
import {
  dishDetailSchema,
  dishPhotoSchema,
  dishSchema,
  pinSchema,
  trendingDishSchema,
} from "./dish";
import {
  dotSchema,
  nearbyPlaceSchema,
  placeFilters,
  switchParam,
  waitingPinSchema,
} from "./surroundings";

export const SEARCH_LIMIT = 100;

const searchSchema = lineOfText(0, SEARCH_LIMIT);

export const viewQuery = placeFilters.extend({
  bbox: boxParam,
  q: searchSchema.optional(),
  /** `true` keeps only the dishes that the viewer has saved. */
  saved: switchParam.optional(),
  /** What the viewer has rated, or what their friends gave 4 or 5. */
  by: z.enum(["me", "friends"]).optional(),
  /** The highest usual price, in the currency of each place. It drops dishes with no price. */
  maxPrice: queryNumber(z.number().positive().max(1e8)).optional(),
});

export type ViewQuery = z.output<typeof viewQuery>;

export const sortSchema = z.enum(["best", "nearest"]);

export const listPins = endpoint({
  method: "get",
  path: "/dishes",
  summary: "The pins of a map view, best first. At `zoom` z the world is 256 × 2^z points wide",
  access: "member",
  shows: ["dishes", "saved", "meets", "places"],
  query: viewQuery.extend({ zoom: queryNumber(z.number().min(-4).max(30)).optional() }),
  response: listOf(pinSchema),
});

export const listDishes = endpoint({
  method: "get",
  path: "/dishes/list",
  summary: "The best 200 dishes of a view. If it has none, those nearest to `lat`, `lng` or to it",
  access: "member",
  shows: ["dishes", "saved", "places"],
  query: viewQuery.extend({
    ...positionQuery.partial().shape,
    ...pageQuery.shape,
    /** `nearest` goes outward from `lat`, `lng` or the view's centre, past the view if need be. */
    sort: sortSchema.optional(),
  }),
  response: listOf(dishSchema).extend({
    /** Nothing matched in the view, so these are the nearest matches, nearest first. */
    outsideView: z.boolean(),
  }),
});

export const listTrending = endpoint({
  method: "get",
  path: "/dishes/trending",
  summary: "The 20 dishes within 5 km that earned the most stars in the last 168 hours",
  access: "member",
  shows: ["dishes"],
  query: positionQuery,
  response: listOf(trendingDishSchema),
});

export const listDots = endpoint({
  method: "get",
  path: "/map/dots",
  summary: "The places of a view that have no dish: 120 at most, nearest to its centre first",
  access: "member",
  shows: ["dishes", "places"],
  query: placeFilters.extend({ bbox: boxParam }),
  response: listOf(dotSchema),
});

export const getSurroundings = endpoint({
  method: "get",
  path: "/map/surroundings",
  summary: "The place at a position, and the best dishes and the unrated places within 5 km",
  access: "member",
  shows: ["dishes", "places"],
  query: positionQuery.extend(placeFilters.shape),
  response: z.object({
    /** The nearest place, if it is within 40 m. */
    here: nearbyPlaceSchema.nullable(),
    best: z.array(dishSchema),
    /** Nearest first. The filters apply to these alone. */
    unrated: z.array(nearbyPlaceSchema),
  }),
});

export const listWaitingPins = endpoint({
  method: "get",
  path: "/map/waiting",
  summary: "One's own reviews that wait for a check, of dishes that are not on the map yet",
  access: "member",
  shows: ["reviews"],
  response: listOf(waitingPinSchema),
});

export const getDish = endpoint({
  method: "get",
  path: "/dishes/:id",
  summary: "A dish. One that was merged answers with the dish that it became",
  access: "member",
  shows: ["dishes", "saved", "places"],
  params: idParams,
  response: dishDetailSchema,
});

export const listDishPhotos = endpoint({
  method: "get",
  path: "/dishes/:id/photos",
  summary: "A dish's gallery, newest first",
  access: "member",
  shows: ["dishes"],
  params: idParams,
  query: pageQuery,
  response: listOf(dishPhotoSchema),
});

export const getRelatedDishes = endpoint({
  method: "get",
  path: "/dishes/:id/related",
  summary: "Other good dishes at the same place, and the same dish elsewhere nearby",
  access: "member",
  shows: ["dishes"],
  params: idParams,
  response: z.object({ here: z.array(dishSchema), elsewhere: z.array(dishSchema) }),
});

export const listPlaceDishes = endpoint({
  method: "get",
  path: "/places/:id/dishes",
  summary: "A place's dishes, best first",
  access: "member",
  shows: ["dishes"],
  params: idParams,
  query: pageQuery,
  response: listOf(dishSchema),
});

export const suggestDishes = endpoint({
  method: "get",
  path: "/places/:id/dish-suggestions",
  summary: "Dishes listed at a place that `name` may mean, closest first. With no name, its best",
  access: "member",
  shows: ["dishes"],
  params: idParams,
  query: z.object({ name: searchSchema.optional() }),
  response: listOf(
    dishSchema.extend({
      /** A review under the typed name would go to this dish. */
      exact: z.boolean(),
    }),
  ),
});

export const listSavedDishes = endpoint({
  method: "get",
  path: "/account/saved-dishes",
  summary: "The dishes that one wants to try, last saved first",
  access: "member",
  shows: ["dishes", "saved"],
  query: pageQuery,
  response: listOf(dishSchema),
});

export const saveDish = endpoint({
  method: "put",
  path: "/account/saved-dishes/:id",
  summary: "Save a dish to try",
  access: "member",
  changes: ["saved"],
  params: idParams,
});

export const unsaveDish = endpoint({
  method: "delete",
  path: "/account/saved-dishes/:id",
  summary: "Forget a saved dish",
  access: "member",
  changes: ["saved"],
  params: idParams,
});

export const searchCatalogue = endpoint({
  method: "get",
  path: "/moderation/dishes",
  summary: "All the dishes of `placeId`; else those on the map that match `q`; else the newest",
  access: "moderator",
  shows: ["dishes"],
  query: pageQuery.extend({ q: searchSchema.optional(), placeId: idSchema.optional() }),
  response: listOf(dishSchema.extend({ placeAddress: z.string() })),
});

export const renameDish = endpoint({
  method: "patch",
  path: "/moderation/dishes/:id",
  summary: "Rename a dish, keeping the old name as an alias, or correct its cuisine",
  access: "moderator",
  changes: ["dishes", "reviews", "meets", "moderation"],
  params: idParams,
  body: z.object({ name: dishNameSchema, cuisine: cuisineSchema.optional() }),
  response: dishDetailSchema,
});

export const mergeDish = endpoint({
  method: "post",
  path: "/moderation/dishes/:id/merge",
  summary: "Merge a dish into another of the same place, keeping each author's newest review",
  access: "moderator",
  changes: allTopics,
  params: idParams,
  body: z.object({ intoId: idSchema }),
  response: dishDetailSchema,
});

export const restoreDish = endpoint({
  method: "post",
  path: "/moderation/dishes/:id/restore",
  summary: "Put a retired dish back on the map",
  access: "moderator",
  changes: ["dishes", "moderation"],
  params: idParams,
  response: dishDetailSchema,
});
