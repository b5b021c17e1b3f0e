import { onPlane } from "@dish/api/db/nearest";
import { oncePerDatabase } from "@dish/api/db/prepared";
import { meets } from "@dish/api/db/schema/meets";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { BarePin } from "@dish/api/services/dishes/map/pins";
import type { Pin } from "@dish/domain/dishes/dish";
import type { List } from "@dish/domain/http/fields";
import { sql } from "drizzle-orm";
import { meetIsComingFor } from "./conditions";

const given = sql.placeholder;
const spot = { lat: sql`spot.lat`, lng: sql`spot.lng` };

/** Unread positions keep PostgreSQL on one plan, which costs more to make than to run. */
const spotsWithMeets = oncePerDatabase((db) =>
  db
    .select({ index: sql<number>`(spot.number - 1)::int` })
    .from(sql`unnest((select ${given("lats")}::float8[]), (select ${given("lngs")}::float8[]))
        with ordinality spot (lat, lng, number),
      lateral (
        select from ${meets}
        where ${onPlane(meets)} ~= ${onPlane(spot)} and ${meets.lat} = spot.lat and ${meets.lng} = spot.lng
          and ${meetIsComingFor(sql`(select ${given("viewerId")}::uuid)`, sql`(select ${given("now")}::timestamptz)`)}
        limit 1
      ) meet`)
    .prepare("spots_with_meets"),
);

export async function markComingMeets(context: ViewerContext, pins: BarePin[]): Promise<List<Pin>> {
  if (pins.length === 0) return { items: [] };
  const found = await spotsWithMeets(context.db).execute({
    lats: pins.map(({ lat }) => lat),
    lngs: pins.map(({ lng }) => lng),
    viewerId: context.viewer.id,
    now: context.now.toISOString(),
  });
  const marked = new Set(found.map(({ index }) => index));
  return { items: pins.map((pin, index) => ({ ...pin, meetComing: marked.has(index) })) };
}
