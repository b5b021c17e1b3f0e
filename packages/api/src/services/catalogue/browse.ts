import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { withDishes } from "@dish/api/services/dishes/cards";
import { bestMatches, MOST_MATCHES } from "@dish/api/services/dishes/search/in-view";
import { termsOfSearch } from "@dish/api/services/dishes/search/terms";
import type * as endpoints from "@dish/domain/dishes/endpoints";
import { WHOLE_WORLD } from "@dish/domain/geo/box";
import type { EndpointRequest, EndpointResponse } from "@dish/domain/http/endpoint";
import { nameKey } from "@dish/domain/text/name-key";
import { and, desc, eq, isNotNull, sql } from "drizzle-orm";

const MOST_RETIRED = 10;

type Query = EndpointRequest<typeof endpoints.searchCatalogue>["query"];

/** They are in no search index, so each word is looked for in their name and their place's. */
function retiredMatches(db: Context["db"], q: string): Promise<{ dishId: string }[]> {
  const holds = (word: string) =>
    sql`strpos(${dishes.nameKey} || ' ' || ${places.nameKey}, ${word}) > 0`;
  return db
    .select({ dishId: dishes.id })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(and(isNotNull(dishes.retiredAt), ...nameKey(q).split(" ").map(holds)))
    .orderBy(desc(dishes.retiredAt), dishes.id)
    .limit(MOST_RETIRED);
}

async function rowsFromCursor({ db }: Context, query: Query): Promise<{ dishId: string }[]> {
  const { placeId, q = "" } = query;
  const offset = offsetOf(query.cursor);
  if (q && !placeId) {
    const terms = await termsOfSearch(db, q);
    const served =
      terms.length > 0 ? await bestMatches(db, { terms }, WHOLE_WORLD, MOST_MATCHES) : [];
    return [...(await retiredMatches(db, q)), ...served].slice(offset);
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
