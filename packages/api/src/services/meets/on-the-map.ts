import { onPlane } from "@dish/api/db/nearest";
import { meets } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import type { ViewerContext } from "@dish/api/services/core/context";
import { cardReader } from "@dish/api/services/dishes/cards";
import type { Cluster } from "@dish/domain/dishes/clusters";
import type { Pin } from "@dish/domain/dishes/dish";
import type { List } from "@dish/domain/http/fields";
import { sql } from "drizzle-orm";
import { meetIsAnnounced, meetIsComingFor } from "./conditions";

/** Outside a subquery, the time of a meet lures the planner into reading all that are coming. */
const withDishesAndMeets = cardReader(
  "pin_cards",
  (viewerId, now) => sql`(
    select true from ${meets}
    where ${onPlane(meets)} ~= ${onPlane(places)}
      and ${meets.lat} = ${places.lat} and ${meets.lng} = ${places.lng}
      and ${meetIsAnnounced} and (select ${meetIsComingFor(viewerId, now)})
    limit 1
  ) is not null`,
);

export async function presentPins(context: ViewerContext, clusters: Cluster[]): Promise<List<Pin>> {
  const items = await withDishesAndMeets(context, clusters, (cluster, { mark }) => {
    const { west, south, east, north, dishCount, placeCount } = cluster;
    return {
      more: dishCount - 1,
      bounds: { west, south, east, north },
      onePlace: placeCount === 1,
      meetComing: mark,
    };
  });
  return { items };
}
