import type { Db } from "@dish/api/db/database";
import { onPlane } from "@dish/api/db/nearest";
import { oncePerDatabase } from "@dish/api/db/prepared";
import { listings } from "@dish/api/db/schema/discovery";
import { places } from "@dish/api/db/schema/places";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeVisibleTo } from "@dish/api/services/core/visibility";
import { withDishes } from "@dish/api/services/dishes/cards";
import { findBest } from "@dish/api/services/dishes/search/find";
import { TRENDING_METRES } from "@dish/api/services/dishes/trending";
import { openingAt } from "@dish/api/services/places/opening";
import type * as endpoints from "@dish/domain/dishes/endpoints";
import type { Dot } from "@dish/domain/dishes/surroundings";
import { boxAround, boxHolds, centreOf } from "@dish/domain/geo/box";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import type { List } from "@dish/domain/http/fields";
import { type SQL, sql } from "drizzle-orm";
import { isKnownClosed } from "./matches";

/** Only so many places are looked at, so that a city where all are rated costs no more. */
const NEIGHBOURHOOD = 500;
const MOST_DOTS = 120;
const MOST_SUGGESTED = 12;
const HERE_METRES = 40;

const given = sql.placeholder;
const centre = onPlane({ lat: given("lat"), lng: given("lng") });
const reach = sql`${centre} <-> ${onPlane({ lat: given("edgeLat"), lng: given("edgeLng") })}`;

function nearestPlaces(name: string, wanted: SQL) {
  return oncePerDatabase((db: Db) => {
    const { id, source, lat, lng, cuisine, diets, openingHours } = places;
    const apart = sql`${onPlane(places)} <-> ${centre}`;
    const near = db
      .select({ id, name: places.name, source, lat, lng, cuisine, diets, openingHours })
      .from(places)
      .where(
        sql`${onPlane(places)} <@ (select circle(${centre}, ${reach}))
          and ${placeVisibleTo(sql`(select ${given("viewerId")}::uuid)`)}`,
      )
      .orderBy(apart)
      .limit(NEIGHBOURHOOD)
      .as("near");
    return db.select().from(near).where(wanted).limit(given("limit")).prepare(name);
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

export async function listDots(
  context: ViewerContext,
  { bbox, cuisine, diet, open }: endpoints.PlaceViewQuery,
): Promise<List<Dot>> {
  const middle = centreOf(bbox);
  const toCorners = [bbox.south, bbox.north].map((lat) =>
    metresBetween(middle, { lat, lng: bbox.west }),
  );
  const near = await unratedNear(context.db).execute(
    around(context, middle, Math.max(...toCorners), NEIGHBOURHOOD),
  );
  const items = near
    .filter((place) => boxHolds(bbox, place) && (!cuisine || place.cuisine === cuisine))
    .filter((place) => !diet || place.diets.includes(diet))
    .filter((place) => open !== "true" || !isKnownClosed(place, context.now))
    .slice(0, MOST_DOTS)
    .map(({ id, name, lat, lng }) => ({ id, name, lat, lng }));
  return { items };
}

export async function getSurroundings(
  context: ViewerContext,
  origin: Position,
): Promise<EndpointResponse<typeof endpoints.getSurroundings>> {
  const { db, now } = context;
  const [closest, unrated, best] = await Promise.all([
    anyNear(db).execute(around(context, origin, HERE_METRES, 1)),
    unratedNear(db).execute(around(context, origin, TRENDING_METRES, MOST_SUGGESTED)),
    findBest(db, { terms: [] }, boxAround(origin, TRENDING_METRES), MOST_SUGGESTED),
  ]);
  const present = ({ diets, openingHours, ...place }: (typeof unrated)[number]) => ({
    ...place,
    opening: openingAt({ ...place, openingHours }, now),
  });
  return {
    here: closest.map(present)[0] ?? null,
    best: await withDishes(context, best),
    unrated: unrated.map(present),
  };
}
