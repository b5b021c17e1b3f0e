import { dishAliases, dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { fieldProblem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { type DishRecord, findDishByName, requireDish } from "@dish/api/services/dishes/identity";
import { refreshDishTotals } from "@dish/api/services/dishes/totals";
import { moveMeetsToPlace } from "@dish/api/services/meets/follow-place";
import {
  asSourceSays,
  correction,
  DETAILS,
  FACTS,
  pick,
  withGapsFilled,
  withSourceSaying,
} from "@dish/api/services/places/facts";
import { type PlaceRecord, requirePlace } from "@dish/api/services/places/identity";
import { passOnReports } from "@dish/api/services/queue/reports";
import { foldReview } from "@dish/api/services/reviews/settle";
import type { OfficePlace } from "@dish/domain/places/office-endpoints";
import { and, eq, inArray, isNull, or } from "drizzle-orm";
import { adoptReviews } from "./adopt-reviews";
import { officePlace } from "./browse-places";
import { refuseIfClosed } from "./close-place";
import { lockForMending } from "./correct-place";
import { followPlaces } from "./follow-places";
import { absorbDish } from "./merge";
import { moveClaims } from "./move-claims";
import { recordMending } from "./record-mending";

/** Reviews that wait for their dish to be listed. */
async function moveUnlistedReviews(
  context: Context,
  fromId: string,
  placeId: string,
): Promise<void> {
  const { db } = context;
  const waiting = await db
    .select()
    .from(reviews)
    .where(and(eq(reviews.placeId, fromId), isNull(reviews.dishId)));
  for (const review of waiting) {
    const [twin] = await db
      .select({ id: reviews.id })
      .from(reviews)
      .where(
        and(
          eq(reviews.authorId, review.authorId),
          eq(reviews.placeId, placeId),
          eq(reviews.nameKey, review.nameKey),
        ),
      );
    if (twin) await foldReview(context, review, twin.id);
    else await db.update(reviews).set({ placeId }).where(eq(reviews.id, review.id));
  }
}

async function moveDish(context: Context, dish: DishRecord, placeId: string): Promise<void> {
  const twin = await findDishByName(context, placeId, dish.nameKey);
  if (twin) return absorbDish(context, dish, await requireDish(context, twin.id));
  await context.db.update(dishes).set({ placeId }).where(eq(dishes.id, dish.id));
  await adoptReviews(context, { ...dish, placeId }, dish);
  await refreshDishTotals(context, [dish.id]);
}

async function moveAliases(context: Context, fromId: string, placeId: string): Promise<void> {
  const { db } = context;
  for (const alias of await db
    .delete(dishAliases)
    .where(eq(dishAliases.placeId, fromId))
    .returning()) {
    if (await findDishByName(context, placeId, alias.nameKey)) continue;
    await db.insert(dishAliases).values({ ...alias, placeId });
  }
}

/** The kept place takes the details that it lacks, and the other's source if it has no id of its own. */
function inheriting(from: PlaceRecord, into: PlaceRecord): PlaceRecord {
  // What no moderator has approved must not become public.
  if (from.proposedBy) return into;
  const said = asSourceSays(from);
  const filled = withGapsFilled(asSourceSays(into), said);
  const formerName = from.nameKey === into.nameKey ? [] : [from.name];
  const otherNames = [...new Set([...filled.otherNames, ...formerName])];
  const place = withSourceSaying(into, { ...filled, otherNames });
  const ownersDetails = DETAILS.filter(
    (detail) => detail in from.overruled && !(detail in into.overruled),
  );
  const corrected = { ...place, ...correction(place, pick(from, ownersDetails)) };
  if (into.providerId || !from.providerId) return corrected;
  const overruled = { ...corrected.overruled, ...pick(said, ["name", "nameKey", "lat", "lng"]) };
  return { ...corrected, ...pick(from, ["source", "providerId"]), overruled };
}

function checkMergeable(from: PlaceRecord, into: PlaceRecord): void {
  if (from.id === into.id) throw fieldProblem("intoId", "These are already one place.");
  if (into.proposedBy) throw fieldProblem("intoId", "That place is not listed yet.");
  refuseIfClosed(into);
  if (from.ownerId && into.ownerId && from.ownerId !== into.ownerId) {
    throw fieldProblem("intoId", "Each has an owner of its own. Remove one first.", "two_owners");
  }
}

export async function mergePlace(
  context: ViewerContext,
  id: string,
  intoId: string,
): Promise<OfficePlace> {
  const { db, now } = context;
  await lockForMending(context);
  const from = await requirePlace(context, id);
  const into = await requirePlace(context, intoId);
  checkMergeable(from, into);
  // A review or a claim that is being written for either now waits.
  await db
    .select()
    .from(places)
    .where(inArray(places.id, [from.id, into.id]))
    .for("update");

  const kept = inheriting(from, into);
  await db
    .update(places)
    .set({ closedAt: now, mergedInto: into.id })
    .where(or(eq(places.id, from.id), eq(places.mergedInto, from.id)));
  if (kept.providerId !== into.providerId) {
    await db.update(places).set({ providerId: null }).where(eq(places.id, from.id));
  }
  await db
    .update(places)
    .set(pick(kept, ["source", "providerId", "overruled", ...FACTS]))
    .where(eq(places.id, into.id));
  await followPlaces(context, [into], [kept]);

  await moveUnlistedReviews(context, from.id, into.id);
  for (const dish of await db.select().from(dishes).where(eq(dishes.placeId, from.id))) {
    await moveDish(context, dish, into.id);
  }
  await moveAliases(context, from.id, into.id);
  await moveMeetsToPlace(context, into.id);
  await passOnReports(context, "place", from.id, into.id);
  const claimantIds = await moveClaims(context, from, into);

  const note = `${from.name} → ${into.name}`;
  await recordMending(context, kept, { change: "merged", note, alsoTell: claimantIds });
  return officePlace(context, into.id);
}
