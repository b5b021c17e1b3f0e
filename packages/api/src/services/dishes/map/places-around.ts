import type { Db } from "@dish/api/db/database";
import { onPlane } from "@dish/api/db/nearest";
import { fixedLimit, prepared, type RowOf } from "@dish/api/db/prepared";
import { listings } from "@dish/api/db/schema/discovery";
import { places } from "@dish/api/db/schema/places";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeVisibleTo } from "@dish/api/services/core/visibility";
import { withDishes } from "@dish/api/services/dishes/cards";
import { findBest } from "@dish/api/services/dishes/search/find";
import { TRENDING_METRES } from "@dish/api/services/dishes/trending";
import { openingAt } from "@dish/api/services/places/opening";
import type * as endpoints from "@dish/domain/dishes/endpoints";
import {
  type Dot,
  type NearbyPlace,
  type PlaceFilters,
  passesFilters,
} from "@dish/domain/dishes/surroundings";
import { type Box, boxAround, boxHolds, centreOf } from "@dish/domain/geo/box";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import type { List } from "@dish/domain/http/fields";
import { type SQL, sql } from "drizzle-orm";

/** Only so many places are looked at, so that a city where all are rated costs no more. */
const NEIGHBOURHOOD = 500;
const MOST_DOTS = 120;
const MOST_SUGGESTED = 12;
const HERE_METRES = 40;

const given = sql.placeholder;
const centre = onPlane({ lat: given("lat"), lng: given("lng") });
const reach = sql`${centre} <-> ${onPlane({ lat: given("edgeLat"), lng: given("edgeLng") })}`;

function nearestPlaces(name: string, wanted: SQL) {
  return prepared(name, (db: Db) => {
    const { id, source, lat, lng, cuisine, diets, openingHours } = places;
    const apart = sql`${onPlane(places)} <-> ${centre}`;
    const near = db
      .select({ id, name: places.name, source, lat, lng, cuisine, diets, openingHours })
      .from(places)
      .where(
        sql`${onPlane(places)} <@ (select circle(${centre}, ${reach}))
          and ${placeVisibleTo(sql`(select ${given("viewerId")}::uuid)`)}`,
      )
      .orderBy(sql`${apart} ${fixedLimit(NEIGHBOURHOOD)}`)
      .as("near");
    return db.select().from(near).where(wanted).limit(given("limit"));
  });
}

/** Not `not exists`, which PostgreSQL may turn into a join that reads every listing. */
const hasNoDish = sql`(select true from ${listings} where place_id = near.id limit 1) is null`;

const unratedNear = nearestPlaces("unrated_places_near", hasNoDish);
const anyNear = nearestPlaces("places_near", sql`true`);

function around({ viewer }: ViewerContext, origin: Position, metres: number, limit: number) {
  // The plane stretches toward the south pole, so a circle reaches farthest on that side.
  const edgeLat = Math.max(-89, boxAround(origin, metres).south);
  return { ...origin, edgeLat, edgeLng: origin.lng, viewerId: viewer.id, limit };
}

type PlaceRow = RowOf<typeof anyNear>;

function present({ openingHours, ...place }: PlaceRow, now: Date): NearbyPlace {
  return { ...place, opening: openingAt({ ...place, openingHours }, now) };
}

/** Stops at `limit`, since reading a place's hours costs more than finding it. */
function firstPassing(rows: PlaceRow[], filters: PlaceFilters, limit: number, now: Date) {
  const passing: NearbyPlace[] = [];
  for (const row of rows) {
    if (passing.length === limit) break;
    if (!passesFilters({ ...row, opening: null }, filters)) continue;
    const place = present(row, now);
    if (passesFilters(place, filters)) passing.push(place);
  }
  return passing;
}

export async function listDots(
  context: ViewerContext,
  { bbox, ...filters }: PlaceFilters & { bbox: Box },
): Promise<List<Dot>> {
  const middle = centreOf(bbox);
  const toCorners = [bbox.south, bbox.north].map((lat) =>
    metresBetween(middle, { lat, lng: bbox.west }),
  );
  const near = await unratedNear(
    context.db,
    around(context, middle, Math.max(...toCorners), NEIGHBOURHOOD),
  );
  const inView = near
    .filter((place) => boxHolds(bbox, place))
    .map((place) => (filters.open ? place : { ...place, openingHours: null }));
  const dots = firstPassing(inView, filters, MOST_DOTS, context.now);
  return { items: dots.map(({ id, name, lat, lng }) => ({ id, name, lat, lng })) };
}

export async function getSurroundings(
  context: ViewerContext,
  { lat, lng, ...filters }: Position & PlaceFilters,
): Promise<EndpointResponse<typeof endpoints.getSurroundings>> {
  const { db, now } = context;
  const origin = { lat, lng };
  const needed = Object.values(filters).some(Boolean) ? NEIGHBOURHOOD : MOST_SUGGESTED;
  const [[closest], unrated, best] = await Promise.all([
    anyNear(db, around(context, origin, HERE_METRES, 1)),
    unratedNear(db, around(context, origin, TRENDING_METRES, needed)),
    findBest(db, { terms: [] }, boxAround(origin, TRENDING_METRES), MOST_SUGGESTED),
  ]);
  return {
    here: closest ? present(closest, now) : null,
    best: await withDishes(context, best),
    unrated: firstPassing(unrated, filters, MOST_SUGGESTED, now),
  };
}
