import { randomUUID } from "node:crypto";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { rebuildDiscovery } from "@dish/api/services/dishes/indexing/rebuild";
import type { Position } from "@dish/domain/geo/position";
import { nameKey } from "@dish/domain/text/name-key";

export interface PlantedDish extends Position {
  name?: string;
  cuisine?: string;
  placeName?: string;
  ratingSum?: number;
  reviewCount?: number;
}

/** Lists many dishes at once, with totals but no reviews. Those at one position share a place. */
export async function plantDishes(server, wanted: PlantedDish[]) {
  const placeRows = new Map();
  const planted = wanted.map(({ lat, lng, placeName = "Test kitchen", ...dish }, at) => {
    const place = placeRows.get(`${lat} ${lng}`) ?? {
      ...{ id: randomUUID(), source: "osm", lat, lng },
      ...{ name: placeName, nameKey: nameKey(placeName) },
    };
    placeRows.set(`${lat} ${lng}`, place);
    const name = dish.name ?? `Dish ${at}`;
    const usual = { cuisine: "french", ratingSum: 4, reviewCount: 1, createdAt: server.now() };
    const identity = { id: randomUUID(), placeId: place.id, name, nameKey: nameKey(name) };
    return { ...usual, ...dish, ...identity, lat, lng };
  });
  for (const [table, rows] of [
    [places, [...placeRows.values()]],
    [dishes, planted],
  ] as const) {
    for (let start = 0; start < rows.length; start += 1000) {
      await server.db.insert(table).values(rows.slice(start, start + 1000));
    }
  }
  await rebuildDiscovery(server.db, server.now());
  return planted;
}
