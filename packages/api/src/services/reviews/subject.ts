import { onlyRow } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { fieldProblem, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeVisibleTo } from "@dish/api/services/core/visibility";
import { currentDishId, findDishByName } from "@dish/api/services/dishes/identity";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import { fieldRules } from "@dish/domain/http/field-rules";
import type { DishChoice, NewPlace } from "@dish/domain/reviews/submission";
import { nameKey } from "@dish/domain/text/name-key";
import { and, eq, isNull, ne, or } from "drizzle-orm";

const SAME_PIN_METRES = 10;

/** What a review is of: a listed dish, or one that its approval will list. */
export interface ReviewSubject {
  dishId: string | null;
  placeId: string;
  dishName: string;
  nameKey: string;
  cuisine: Cuisine;
  position: Position;
}

/** Several dishes of one dinner each bring the same new place, which must be made once. */
async function proposePlace({ db, viewer }: ViewerContext, place: NewPlace): Promise<string> {
  const key = nameKey(place.name);
  const namesakes = await db
    .select({ id: places.id, lat: places.lat, lng: places.lng })
    .from(reviews)
    .innerJoin(places, eq(places.id, reviews.placeId))
    .where(
      and(
        eq(reviews.authorId, viewer.id),
        eq(places.nameKey, key),
        // A proposal may be what its review was rejected for.
        or(isNull(places.proposedBy), ne(reviews.status, "rejected")),
      ),
    );
  const same = namesakes.find((namesake) => metresBetween(namesake, place) < SAME_PIN_METRES);
  if (same) return same.id;
  const proposal = { ...place, nameKey: key, source: "diner", proposedBy: viewer.id };
  return onlyRow(await db.insert(places).values(proposal).returning({ id: places.id })).id;
}

async function requireRateable({ db, viewer }: ViewerContext, placeId: string): Promise<Position> {
  const [place] = await db
    .select({ ownerId: places.ownerId, lat: places.lat, lng: places.lng })
    .from(places)
    .where(and(eq(places.id, placeId), placeVisibleTo(viewer.id)));
  if (!place) throw fieldProblem("placeId", "No such place.", "not_found");
  if (place.ownerId === viewer.id)
    throw new Problem("own_place", "Owners cannot rate their own place.");
  return place;
}

async function listedDish(context: ViewerContext, dishId: string): Promise<ReviewSubject> {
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
): Promise<ReviewSubject> {
  if (choice.dishId) return listedDish(context, choice.dishId);
  const { dishName, cuisine } = choice;
  const placeId = choice.placeId ?? (choice.place && (await proposePlace(context, choice.place)));
  if (!placeId) throw fieldProblem("placeId", fieldRules.required);
  if (!dishName || !cuisine)
    throw fieldProblem(dishName ? "cuisine" : "dishName", fieldRules.required);
  const key = nameKey(dishName);
  const listed = await findDishByName(context, placeId, key);
  if (listed) return listedDish(context, listed.id);
  const position = await requireRateable(context, placeId);
  return { dishId: null, placeId, dishName, nameKey: key, cuisine, position };
}
