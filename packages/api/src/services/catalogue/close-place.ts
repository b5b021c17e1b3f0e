import { dishes, savedDishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockCatalogue, refreshDishTotals } from "@dish/api/services/dishes/totals";
import { endMeetsAtPlace } from "@dish/api/services/meets/follow-place";
import { type PlaceRecord, requirePlace } from "@dish/api/services/places/identity";
import { upholdReports } from "@dish/api/services/queue/reports";
import type { OfficePlace } from "@dish/domain/places/office-endpoints";
import { and, eq, inArray, isNull } from "drizzle-orm";
import { officePlace } from "./browse-places";
import { logMending, recordMending, tellOfMending } from "./record-mending";

/** Its dishes are retired at the same instant, which tells them from those that were retired before. */
async function setClosedAt(
  context: Context,
  place: PlaceRecord,
  closedAt: Date | null,
): Promise<string[]> {
  const { db } = context;
  await db.update(places).set({ closedAt }).where(eq(places.id, place.id));
  const inStep = place.closedAt ? eq(dishes.retiredAt, place.closedAt) : isNull(dishes.retiredAt);
  const changed = await db
    .update(dishes)
    .set({ retiredAt: closedAt })
    .where(and(eq(dishes.placeId, place.id), inStep))
    .returning({ id: dishes.id });
  const dishIds = changed.map(({ id }) => id);
  await refreshDishTotals(context, dishIds);
  return dishIds;
}

/** Gives nothing if it was closed already. It leaves the log to its caller. */
export async function shutPlace(
  context: Context,
  id: string,
  reason: string,
): Promise<PlaceRecord | undefined> {
  await lockCatalogue(context);
  const place = await requirePlace(context, id);
  if (place.closedAt) return undefined;
  const dishIds = await setClosedAt(context, place, context.now);
  await endMeetsAtPlace(context, place.id);
  await upholdReports(context, "place", [place.id]);
  await upholdReports(context, "dish", dishIds);
  const savers = await context.db
    .selectDistinct({ id: savedDishes.userId })
    .from(savedDishes)
    .where(inArray(savedDishes.dishId, dishIds));
  await tellOfMending(context, place, {
    change: "closed",
    reason,
    alsoTell: savers.map((saver) => saver.id),
  });
  return place;
}

export async function closePlace(
  context: ViewerContext,
  id: string,
  reason: string,
): Promise<OfficePlace> {
  const place = await shutPlace(context, id, reason);
  if (place) await logMending(context, place, "closed", reason);
  return officePlace(context, id);
}

export async function reopenPlace(context: ViewerContext, id: string): Promise<OfficePlace> {
  await lockCatalogue(context);
  const place = await requirePlace(context, id);
  if (place.closedAt) {
    await setClosedAt(context, place, null);
    await recordMending(context, place, { change: "reopened" });
  }
  return officePlace(context, place.id);
}

export function refuseIfClosed(place: PlaceRecord): void {
  if (place.closedAt)
    throw new Problem("place_closed", `"${place.name}" is closed. Reopen it first.`);
}
