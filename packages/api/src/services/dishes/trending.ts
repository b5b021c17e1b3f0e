import { metresApart, pointOf } from "@dish/api/db/geo";
import { fixedLimit, prepared } from "@dish/api/db/prepared";
import { highestFirst, listings, trends } from "@dish/api/db/schema/discovery";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { TrendingDish } from "@dish/domain/dishes/dish";
import { type Box, boxAround, splitBox } from "@dish/domain/geo/box";
import type { Position } from "@dish/domain/geo/position";
import type { List } from "@dish/domain/http/fields";
import { sql } from "drizzle-orm";
import { withDishes } from "./cards";
import { trendsAt } from "./indexing/trends";
import { firstRows } from "./search/scans";

export const TRENDING_METRES = 5000;
export const TRENDING_COUNT = 20;

export interface Trend {
  dishId: string;
  stars: number;
  reviewCount: number;
}

const given = sql.placeholder;
const inCircle = sql`${metresApart(trends, { lat: given("lat"), lng: given("lng") })} <= ${sql.raw(String(TRENDING_METRES))}`;

const leadersIn = (half: string) => sql`(
  select * from ${trends}
  where ${pointOf(trends)} <@ ${given(half)}::box and ${inCircle} and ${trends.staleAt} > ${given("now")}
  order by ${highestFirst(trends.weight)} fetch first ${firstRows(TRENDING_COUNT)} rows with ties
)`;

/** Rows that the sweep has not reached yet are recounted here, so the answer never waits for it. */
const recounted = trendsAt(
  given("now"),
  sql`${listings.dishId} = any(array(
    select ${trends.dishId} from ${trends} where ${trends.staleAt} <= ${given("now")} and ${inCircle}
  ))`,
);

const readTrends = prepared("read_trends", (db) =>
  db
    .select({
      dishId: sql<string>`dish_id`,
      stars: sql<number>`stars`,
      reviewCount: sql<number>`review_count`,
    })
    .from(
      sql`(${leadersIn("box")} union all ${leadersIn("otherBox")} union all (${recounted})) found`,
    )
    .orderBy(sql`weight desc, newest_at desc, dish_id ${fixedLimit(TRENDING_COUNT)}`),
);

const boxText = (box?: Box) =>
  box ? `(${box.west},${box.south}),(${box.east},${box.north})` : null;

export async function presentTrends(
  context: ViewerContext,
  found: Trend[],
): Promise<List<TrendingDish>> {
  const items = await withDishes(context, found, ({ stars, reviewCount }) => ({
    recentReviewCount: reviewCount,
    trendingScore: stars / 5,
  }));
  return { items };
}

export async function listTrending(
  context: ViewerContext,
  origin: Position,
): Promise<List<TrendingDish>> {
  const [box, pastAntimeridian] = splitBox(boxAround(origin, TRENDING_METRES));
  const found = await readTrends(context.db, {
    ...origin,
    box: boxText(box),
    otherBox: boxText(pastAntimeridian),
    now: context.now.toISOString(),
  });
  return presentTrends(context, found);
}
