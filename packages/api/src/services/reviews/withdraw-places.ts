import { claims } from "@dish/api/db/schema/business";
import { dishes, savedDishes } from "@dish/api/db/schema/catalogue";
import { meets } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { and, eq, inArray, isNotNull, isNull, not, notExists, type SQL, sql } from "drizzle-orm";
import { ADDED_BY_DINER } from "./proposed-place";

/** One that was once public has dishes, which other records may name, so it is closed instead. */
export async function dropUnusedProposals({ db, now }: Context, placeIds: string[]): Promise<void> {
  if (placeIds.length === 0) return;
  const isUnused = and(
    inArray(places.id, placeIds),
    isNotNull(places.proposedBy),
    notExists(db.select().from(reviews).where(eq(reviews.placeId, places.id))),
  );
  const hasNoDish = notExists(db.select().from(dishes).where(eq(dishes.placeId, places.id)));
  await db.delete(places).where(and(isUnused, hasNoDish));
  await db
    .update(places)
    .set({ closedAt: now })
    .where(and(isUnused, isNull(places.closedAt)));
}

function placeIsInUse(authorId: string): SQL {
  return sql`exists (
    select from ${reviews} where ${reviews.placeId} = ${places.id}
      and (${reviewIsApproved} or (${reviews.status} = 'pending' and ${reviews.authorId} <> ${authorId}))
    union all select from ${claims}
      where ${claims.placeId} = ${places.id} and ${claims.status} <> 'rejected'
    union all select from ${meets} join ${dishes} on ${dishes.id} = ${meets.dishId}
      where ${dishes.placeId} = ${places.id} and ${meets.state} <> 'cancelled'
  )`;
}

/**
 * Call it under `lockCatalogue`, once a moderator has removed this author's reviews there. A diner's
 * place that nothing else vouches for is a proposal again, which only they see and can correct.
 */
export async function withdrawPlaces(
  context: Context,
  authorId: string,
  placeIds: string[],
): Promise<void> {
  const { db } = context;
  const addedByDiners = and(inArray(places.id, placeIds), eq(places.source, ADDED_BY_DINER));
  // A review or a claim that is being written there is either seen, or waits and finds no place.
  await db.select({ id: places.id }).from(places).where(addedByDiners).for("update");
  const withdrawn = await db
    .update(places)
    .set({ proposedBy: authorId })
    .where(and(addedByDiners, not(placeIsInUse(authorId))))
    .returning({ id: places.id });
  const ids = withdrawn.map(({ id }) => id);
  if (ids.length === 0) return;
  const served = db.select({ id: dishes.id }).from(dishes).where(inArray(dishes.placeId, ids));
  await db.delete(savedDishes).where(inArray(savedDishes.dishId, served));
  await db.update(reviews).set({ dishId: null }).where(inArray(reviews.placeId, ids));
  await dropUnusedProposals(context, ids);
}
