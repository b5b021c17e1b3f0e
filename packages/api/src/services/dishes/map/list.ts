import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import type { ViewerContext } from "@dish/api/services/core/context";
import { withDishes } from "@dish/api/services/dishes/cards";
import { MOST_MATCHES } from "@dish/api/services/dishes/search/in-view";
import type * as endpoints from "@dish/domain/dishes/endpoints";
import { boxHolds, centreOf } from "@dish/domain/geo/box";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import { PAGE_SIZE } from "@dish/domain/http/fields";
import { viewFilterOf } from "./filter";
import { bestInView, nearestTo } from "./matches";

export async function listDishes(
  context: ViewerContext,
  query: EndpointRequest<typeof endpoints.listDishes>["query"],
): Promise<EndpointResponse<typeof endpoints.listDishes>> {
  const { bbox, cursor, lat, lng, sort } = query;
  const filter = await viewFilterOf(context, query);
  const origin = lat !== undefined && lng !== undefined ? { lat, lng } : centreOf(bbox);
  const offset = offsetOf(cursor);
  // A search is ordered anew once found, so each of its pages needs all of it.
  const needed =
    filter.terms.length > 0 ? MOST_MATCHES : Math.min(MOST_MATCHES, offset + PAGE_LIMIT);
  const matches = await (sort === "nearest"
    ? nearestTo(context, filter, origin, needed)
    : bestInView(context, filter, bbox, needed));
  if (matches.length > 0 || offset > 0 || sort === "nearest") {
    const { items, nextCursor } = offsetPageOf(matches.slice(offset), cursor);
    const outsideView = matches.length > 0 && !matches.some((match) => boxHolds(bbox, match));
    return { items: await withDishes(context, items), nextCursor, outsideView };
  }
  const nearest = await nearestTo(context, filter, origin, PAGE_SIZE);
  return { items: await withDishes(context, nearest), outsideView: nearest.length > 0 };
}
