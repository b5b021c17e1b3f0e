import type { searchCatalogue } from "@dish/domain/dishes/endpoints";
import { WHOLE_WORLD } from "@dish/domain/geo/box";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import { desc, eq } from "drizzle-orm";
import { offsetOf, offsetPageOf, PAGE_LIMIT } from "../../../db/paging";
import { dishes } from "../../../db/schema/catalogue";
import type { Context, ViewerContext } from "../../context";
import { withDishes } from "../cards";
import { bestMatches, MOST_MATCHES } from "../search/in-view";
import { termsOfSearch } from "../search/terms";

type Query = EndpointRequest<typeof searchCatalogue>["query"];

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

export async function browseCatalogue(
  context: ViewerContext,
  query: Query,
): Promise<EndpointResponse<typeof searchCatalogue>> {
  const { items, nextCursor } = offsetPageOf(await rowsFromCursor(context, query), query.cursor);
  const found = await withDishes(context, items, (_, { placeAddress }) => ({ placeAddress }));
  return { items: found, nextCursor };
}
