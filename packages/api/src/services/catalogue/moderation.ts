import type { ViewerContext } from "@dish/api/services/core/context";
import { withDishes } from "@dish/api/services/dishes/cards";
import { requireDish } from "@dish/api/services/dishes/identity";
import type { ReportedTarget, ReportHandler } from "@dish/api/services/queue/handlers";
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
  act: retireDish,
};
