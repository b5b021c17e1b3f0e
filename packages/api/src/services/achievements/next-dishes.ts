import { withinMetres } from "@dish/api/db/geo";
import { dishes } from "@dish/api/db/schema/catalogue";
import { highestFirst, listings } from "@dish/api/db/schema/discovery";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import type { ViewerContext } from "@dish/api/services/core/context";
import { dishesByIds } from "@dish/api/services/dishes/cards";
import { meanRating } from "@dish/api/services/dishes/ranking";
import type * as endpoints from "@dish/domain/achievements/endpoints";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { Position } from "@dish/domain/geo/position";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import { and, eq, gte, notExists, sql } from "drizzle-orm";
import { getPassport } from "./passport";

const NEARBY_METRES = 3000;
const CANDIDATES = 200;
const WELL_RATED = 4;

export async function suggestNextDishes(
  context: ViewerContext,
  origin: Position,
): Promise<EndpointResponse<typeof endpoints.suggestNextDishes>> {
  const { db, viewer } = context;
  const best = db
    .select({ dishId: listings.dishId, standing: listings.standing })
    .from(listings)
    .where(withinMetres(listings, origin, NEARBY_METRES))
    .orderBy(highestFirst(listings.standing))
    .limit(CANDIDATES)
    .as("best");
  const ownReview = db
    .select()
    .from(reviews)
    .where(and(eq(reviews.dishId, dishes.id), eq(reviews.authorId, viewer.id)));
  const [candidates, passport] = await Promise.all([
    db
      .select({ id: dishes.id, cuisine: dishes.cuisine })
      .from(best)
      .innerJoin(dishes, eq(dishes.id, best.dishId))
      .innerJoin(places, eq(places.id, dishes.placeId))
      .where(
        and(
          gte(meanRating, WELL_RATED),
          notExists(ownReview),
          sql`${places.ownerId} is distinct from ${viewer.id}`,
        ),
      )
      .orderBy(sql`${best.standing} desc`),
    getPassport(context),
  ]);
  const untried: Cuisine[] = passport
    .filter(({ earnedOn, pending }) => !earnedOn && pending === 0)
    .map(({ cuisine }) => cuisine);
  const unratedId = candidates[0]?.id;
  const inNewCuisineId = candidates.find(({ cuisine }) => untried.includes(cuisine))?.id;
  const found = await dishesByIds(
    context,
    [...new Set([unratedId, inNewCuisineId])].filter((id) => id !== undefined),
  );
  const withId = (id: string | undefined) => found.find((dish) => dish.id === id) ?? null;
  return { unrated: withId(unratedId), inNewCuisine: withId(inNewCuisineId) };
}
