import { randomUUID } from "node:crypto";
import { media } from "@dish/api/db/schema/media";
import { reviews } from "@dish/api/db/schema/reviews";
import { refreshDishTotals } from "@dish/api/services/dishes/totals";
import { plantDishes } from "@dish/api/tests/dishes/plant";
import { PARIS } from "@dish/api/tests/support/server";
import { eq } from "drizzle-orm";

/** Many dishes and approved ratings at once, which all show one photo. */
export async function ratingsOn(server) {
  const mediaId = await server.moderator.upload();
  await server.db.update(media).set({ access: "public" }).where(eq(media.id, mediaId));
  let planted = 0;

  /** Each at a place of its own. */
  const dishes = (wanted: { name?: string; cuisine?: string }[]) =>
    plantDishes(
      server,
      wanted.map((dish) => {
        planted++;
        return { ...PARIS, lat: PARIS.lat + planted / 1e4, name: `Dish ${planted}`, ...dish };
      }),
    );

  async function rate(ratings: [person: { id: string }, dish, rating: number][]) {
    const rows = ratings.map(([{ id: authorId }, dish, rating]) => ({
      ...{ id: randomUUID(), authorId, rating, mediaId, status: "approved" },
      ...{ dishId: dish.id, placeId: dish.placeId, dishName: dish.name, nameKey: dish.nameKey },
      ...{ cuisine: dish.cuisine, eatenOn: "2027-01-01", createdAt: server.now() },
    }));
    for (let start = 0; start < rows.length; start += 1000) {
      await server.db.insert(reviews).values(rows.slice(start, start + 1000));
    }
    await refreshDishTotals(server.context(), [...new Set(rows.map(({ dishId }) => dishId))]);
  }

  return { dishes, rate };
}
