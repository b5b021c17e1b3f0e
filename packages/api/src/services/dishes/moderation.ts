import type { ViewerContext } from "../context";
import type { ReportedTarget, ReportHandler } from "../moderation/handlers";
import { withDishes } from "./cards";
import { retireDish } from "./curation/retire";
import { requireDish } from "./identity";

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
