import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { dishes } from "@dish/api/db/schema/catalogue";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { withDishes } from "@dish/api/services/dishes/cards";
import { bestMatches, MOST_MATCHES } from "@dish/api/services/dishes/search/in-view";
import { termsOfSearch } from "@dish/api/services/dishes/search/terms";
import type * as endpoints from "@dish/domain/dishes/endpoints";
import { WHOLE_WORLD } from "@dish/domain/geo/box";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import { desc, eq } from "drizzle-orm";

type Query = EndpointRequest<typeof endpoints.searchCatalogue>["query"];

async function rowsFromCursor({ db }: Context, query: Query): Promise<{ dishId: string }[]> {
  const { placeId, q = "" } = query;
  const offset = offsetOf(query.cursor);
  const terms = placeId ? [] : await termsOfSearch(db, q);
  if (terms.length > 0) {
    return (await bestMatches(db, { terms }, WHOLE_WORLD, MOST_MATCHES)).slice(offset);
  }
  return db
    .select({ dishId: dishes.id })
    .from(dishes)
    .where(placeId ? eq(dishes.placeId, placeId) : undefined)
    .orderBy(placeId ? dishes.nameKey : desc(dishes.seq))
    .limit(PAGE_LIMIT)
    .offset(offset);
}

export async function searchCatalogue(
  context: ViewerContext,
  query: Query,
): Promise<EndpointResponse<typeof endpoints.searchCatalogue>> {
  const { items, nextCursor } = offsetPageOf(await rowsFromCursor(context, query), query.cursor);
  const found = await withDishes(context, items, (_, { placeAddress }) => ({ placeAddress }));
  return { items: found, nextCursor };
}
