import { places } from "@dish/api/db/schema/places";
import type { ViewerContext } from "@dish/api/services/core/context";
import { withDishes } from "@dish/api/services/dishes/cards";
import { requireDish } from "@dish/api/services/dishes/identity";
import { getPlace } from "@dish/api/services/places/read";
import { placeOnCard } from "@dish/api/services/queue/cards";
import type { ReportedTarget, ReportHandler } from "@dish/api/services/queue/handlers";
import { inArray } from "drizzle-orm";
import { shutPlace } from "./close-place";
import { retireDish } from "./retire";

async function cards(context: ViewerContext, ids: string[]): Promise<Map<string, ReportedTarget>> {
  const rows = ids.map((dishId) => ({ dishId }));
  const found = await withDishes(context, rows, (_, { placeAddress }) => ({ placeAddress }));
  return new Map(
    found.map(({ id, name, cuisine, photoUrl, lat, lng, placeId, placeName, placeAddress }) => [
      id,
      {
        author: null,
        text: null,
        photoUrl,
        dish: { id, name, cuisine, isNew: false },
        place: { id: placeId, name: placeName, address: placeAddress, lat, lng, isNew: false },
      },
    ]),
  );
}

export const dishReports: ReportHandler<"dish"> = {
  requireVisible: requireDish,
  cards,
  async act(context, targetId, action, reason) {
    if (action === "retire") return retireDish(context, targetId);
    await shutPlace(context, (await requireDish(context, targetId)).placeId, reason);
  },
};

export const placeReports: ReportHandler<"place"> = {
  requireVisible: getPlace,
  async cards({ db }, ids) {
    const rows = await db.select(placeOnCard).from(places).where(inArray(places.id, ids));
    return new Map(
      rows.map((place) => [place.id, { author: null, text: null, photoUrl: null, place }]),
    );
  },
  /** `mended` only answers the reporters, after a correction or a merge. */
  async act(context, targetId, action, reason) {
    if (action === "close_place") await shutPlace(context, targetId, reason);
  },
};
