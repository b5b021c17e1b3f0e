import { metresApart } from "@dish/api/db/geo";
import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { pick } from "@dish/api/services/places/facts";
import { currentPlaceId } from "@dish/api/services/places/identity";
import { findPlaces } from "@dish/api/services/places/search";
import type { EndpointRequest } from "@dish/domain/http/endpoint";
import type { List } from "@dish/domain/http/fields";
import type * as endpoints from "@dish/domain/places/office-endpoints";
import type { OfficePlace } from "@dish/domain/places/office-endpoints";
import { desc, eq, isNotNull, type SQL, sql } from "drizzle-orm";

const TWIN_METRES = 50;

const isListed = sql`${places.closedAt} is null and ${places.proposedBy} is null`;

function select({ db }: Context, where: SQL | undefined) {
  return db
    .select({
      ...pick(places, ["id", "name", "address", "lat", "lng", "source"]),
      closed: isNotNull(places.closedAt).mapWith(Boolean),
      owned: isNotNull(places.ownerId).mapWith(Boolean),
      dishCount: db.$count(dishes, eq(dishes.placeId, places.id)),
    })
    .from(places)
    .where(where);
}

export async function officePlace(context: Context, id: string): Promise<OfficePlace> {
  const [place] = await select(context, eq(places.id, currentPlaceId(id)));
  return orNotFound(place, "place");
}

const neighbour = (step: "lag" | "lead") => ({
  lat: sql`${sql.raw(step)}(${places.lat}) over namesakes`,
  lng: sql`${sql.raw(step)}(${places.lng}) over namesakes`,
});

/** Each place is compared with the next namesake to its north and south, so a chain costs one sort. */
const hasTwin = sql`${places.id} in (
  select id from (
    select ${places.id}, ${metresApart(places, neighbour("lag"))} <= ${TWIN_METRES}
      or ${metresApart(places, neighbour("lead"))} <= ${TWIN_METRES} as paired
    from ${places} where ${isListed}
    window namesakes as (partition by ${places.nameKey} order by ${places.lat})
  ) as compared where paired
)`;

export async function browsePlaces(
  context: ViewerContext,
  { q, state = "open", cursor }: EndpointRequest<typeof endpoints.browsePlaces>["query"],
): Promise<List<OfficePlace>> {
  const isClosed = sql`${places.closedAt} is not null and ${places.mergedInto} is null`;
  const wanted = state === "closed" ? isClosed : isListed;
  const ids = q ? sql`${sql.param(await findPlaces(context, q, wanted))}::uuid[]` : undefined;
  const listed = ids
    ? select(context, sql`${places.id} = any(${ids})`).orderBy(
        sql`array_position(${ids}, ${places.id})`,
      )
    : select(context, state === "closed" ? isClosed : hasTwin).orderBy(
        desc(places.closedAt),
        places.nameKey,
        places.lat,
        places.id,
      );
  return offsetPageOf(await listed.limit(PAGE_LIMIT).offset(offsetOf(cursor)), cursor);
}
