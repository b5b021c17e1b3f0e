import { dishes } from "@dish/api/db/schema/catalogue";
import { reviews } from "@dish/api/db/schema/reviews";
import { fieldProblem, Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { currentDishId, findDishByName } from "@dish/api/services/dishes/identity";
import { type PlaceRecord, requireOpenPlace } from "@dish/api/services/places/identity";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { Position } from "@dish/domain/geo/position";
import { fieldRules } from "@dish/domain/http/field-rules";
import type { DishChoice } from "@dish/domain/reviews/submission";
import { nameKey } from "@dish/domain/text/name-key";
import { and, desc, eq, or, sql } from "drizzle-orm";
import { proposePlace } from "./proposed-place";

/** What a review is of: a listed dish, or one that its approval will list. */
export interface ReviewSubject {
  dishId: string | null;
  placeId: string;
  dishName: string;
  nameKey: string;
  cuisine: Cuisine;
}

type LocatedSubject = ReviewSubject & { position: Position };

async function requireRateable(context: ViewerContext, placeId: string): Promise<PlaceRecord> {
  const place = await requireOpenPlace(context, placeId);
  if (place.ownerId === context.viewer.id)
    throw new Problem("own_place", "Owners cannot rate their own place.");
  return place;
}

async function listedDish(context: ViewerContext, dishId: string): Promise<LocatedSubject> {
  const [dish] = await context.db
    .select({
      dishId: dishes.id,
      placeId: dishes.placeId,
      dishName: dishes.name,
      nameKey: dishes.nameKey,
      cuisine: dishes.cuisine,
    })
    .from(dishes)
    .where(eq(dishes.id, currentDishId(dishId)));
  if (!dish) throw fieldProblem("dishId", "No such dish.", "not_found");
  return { ...dish, position: await requireRateable(context, dish.placeId) };
}

export async function resolveSubject(
  context: ViewerContext,
  choice: DishChoice,
): Promise<LocatedSubject> {
  if (choice.dishId) return listedDish(context, choice.dishId);
  const { dishName, cuisine } = choice;
  const placeId = choice.placeId ?? (choice.place && (await proposePlace(context, choice.place)));
  if (!placeId) throw fieldProblem("placeId", fieldRules.required);
  if (!dishName || !cuisine)
    throw fieldProblem(dishName ? "cuisine" : "dishName", fieldRules.required);
  const key = nameKey(dishName);
  const place = await requireRateable(context, placeId);
  const listed = await findDishByName(context, place.id, key);
  if (listed) return listedDish(context, listed.id);
  return { dishId: null, placeId: place.id, dishName, nameKey: key, cuisine, position: place };
}

/** Someone's review of it, locked so that a merge cannot fold it away meanwhile. */
export async function findOwnReview(
  { db }: Context,
  authorId: string,
  { dishId, placeId, nameKey }: ReviewSubject,
): Promise<{ id: string } | undefined> {
  const sameName = and(
    eq(reviews.placeId, placeId),
    eq(reviews.nameKey, nameKey),
    sql`${reviews.status} <> 'approved'`,
  );
  const published = dishId ? and(eq(reviews.dishId, dishId), reviewIsApproved) : undefined;
  const [review] = await db
    .select({ id: reviews.id })
    .from(reviews)
    .where(and(eq(reviews.authorId, authorId), or(published, sameName)))
    .orderBy(desc(reviewIsApproved))
    .for("no key update");
  return review;
}
