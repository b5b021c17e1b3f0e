import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { currentDishId } from "@dish/api/services/dishes/identity";
import { openingAt } from "@dish/api/services/places/opening";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import type { MeetType } from "@dish/domain/meets/types";
import type { Opening } from "@dish/domain/places/opening";
import { LOVED_FROM } from "@dish/domain/taste/agreement";
import { and, eq, gte, ne, sql } from "drizzle-orm";
import { wouldLike } from "./batches";

const BANDS = [50, 10] as const;
/** About 5 km. Counting from a grid stops a host from sliding the circle's edge over one home. */
const GRID_DEGREES = 0.05;

const onGrid = (degrees: number) => Math.round(degrees / GRID_DEGREES) * GRID_DEGREES;

/** The count heeds no block, since blocking someone would then show whether they were in it. */
export async function getMeetProspects(
  { db, viewer }: ViewerContext,
  dishId: string,
  { type, startsAt }: { type: MeetType; startsAt: string },
): Promise<{ reach: 0 | 10 | 50; opening: Opening | null }> {
  const [found] = await db
    .select({ cuisine: dishes.cuisine, place: places })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(eq(dishes.id, currentDishId(dishId)));
  const { cuisine, place } = orNotFound(found, "dish");
  const meal = { lat: onGrid(place.lat), lng: onGrid(place.lng), type };
  const people = await db
    .select({ id: users.id })
    .from(users)
    .where(and(wouldLike(meal, cuisine), ne(users.id, viewer.id)))
    .limit(BANDS[0]);
  return {
    reach: BANDS.find((band) => people.length >= band) ?? 0,
    opening: openingAt(place, new Date(startsAt)),
  };
}

export async function listLovedCuisines({
  db,
  viewer,
}: ViewerContext): Promise<{ cuisines: Cuisine[] }> {
  const rows = await db
    .selectDistinct({
      cuisine: sql<Cuisine | null>`coalesce(${dishes.cuisine}, ${reviews.cuisine})`,
    })
    .from(reviews)
    .leftJoin(dishes, eq(dishes.id, reviews.dishId))
    .where(and(eq(reviews.authorId, viewer.id), gte(reviews.rating, LOVED_FROM)));
  const cuisines = rows.flatMap(({ cuisine }) => (cuisine && cuisine !== "other" ? cuisine : []));
  return { cuisines: cuisines.sort() };
}
