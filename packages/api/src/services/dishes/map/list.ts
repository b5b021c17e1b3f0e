import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import type { ViewerContext } from "@dish/api/services/core/context";
import { withDishes } from "@dish/api/services/dishes/cards";
import { findNearest } from "@dish/api/services/dishes/search/find";
import { bestMatches, filterOf, MOST_MATCHES } from "@dish/api/services/dishes/search/in-view";
import type * as endpoints from "@dish/domain/dishes/endpoints";
import { centreOf } from "@dish/domain/geo/box";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import { PAGE_SIZE } from "@dish/domain/http/fields";

export async function listDishes(
  context: ViewerContext,
  query: EndpointRequest<typeof endpoints.listDishes>["query"],
): Promise<EndpointResponse<typeof endpoints.listDishes>> {
  const { bbox, cursor, lat, lng } = query;
  const filter = await filterOf(context, query);
  const offset = offsetOf(cursor);
  // A search is ordered anew once found, so each of its pages needs all of it.
  const needed =
    filter.terms.length > 0 ? MOST_MATCHES : Math.min(MOST_MATCHES, offset + PAGE_LIMIT);
  const matches = await bestMatches(context.db, filter, bbox, needed);
  if (matches.length > 0 || offset > 0) {
    const { items, nextCursor } = offsetPageOf(matches.slice(offset), cursor);
    return { items: await withDishes(context, items), nextCursor, outsideView: false };
  }
  const origin = lat !== undefined && lng !== undefined ? { lat, lng } : centreOf(bbox);
  const nearest = await findNearest(context.db, filter, origin, PAGE_SIZE);
  return { items: await withDishes(context, nearest), outsideView: nearest.length > 0 };
}
