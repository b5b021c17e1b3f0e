import type { Db } from "@dish/api/db/database";
import { dishes } from "@dish/api/db/schema/catalogue";
import { listings, mapCells, trends } from "@dish/api/db/schema/discovery";
import { listingTokens } from "@dish/api/services/dishes/search/listing-tokens";
import { indexPlaces } from "@dish/api/services/search/place-index";
import { COARSEST_LEVEL, FINEST_LEVEL } from "@dish/domain/dishes/clusters";
import { gt, type SQL, sql } from "drizzle-orm";
import { selectListable } from "./listing";
import { TRENDING_WINDOW, trendsAt } from "./trends";
import { rebuildSearch } from "./vocabulary";

const BATCH = 5000;

async function fillListings(db: Db): Promise<void> {
  for (let after = 0; ; ) {
    const rows = await selectListable(db, gt(dishes.seq, after)).orderBy(dishes.seq).limit(BATCH);
    const last = rows.at(-1);
    if (!last) return;
    after = last.seq;
    const json = JSON.stringify(
      rows.map(({ listing, names, placeName }) => ({
        ...listing,
        dish_id: listing.dishId,
        place_id: listing.placeId,
        name_key: listing.nameKey,
        usual_price: listing.usualPrice,
        words: listingTokens(listing.cuisine, names, placeName),
      })),
    );
    await db.execute(sql`
      insert into listings select * from json_populate_recordset(null::listings, ${json}::text::json)`);
  }
}

/** The column and row of a position among the cells of a level, in SQL. */
export function cellOfPosition(level: number): SQL {
  const index = (fraction: string) =>
    `greatest(0, least(${2 ** level - 1}, floor((${fraction}) * ${2 ** level})))::int`;
  const y = index("0.5 - asinh(tan(radians(lat))) / (2 * pi())");
  return sql.raw(`${index("(lng + 180) / 360")} as x, ${y} as y`);
}

async function fillCells(db: Db): Promise<void> {
  const best = sql.raw(
    ["dish_id", "lat", "lng"]
      .map((name) => `(array_agg(${name} order by standing desc))[1]`)
      .join(),
  );
  await db.execute(sql`
    insert into map_cells
    select coalesce(cuisine, ''), ${FINEST_LEVEL}, x, y, ${best}, max(standing),
      count(*), count(distinct place_id), min(lng), min(lat), max(lng), max(lat)
    from (select *, ${cellOfPosition(FINEST_LEVEL)} from listings) placed
    group by x, y, rollup (cuisine)`);
  for (let level = FINEST_LEVEL - 1; level >= COARSEST_LEVEL; level--) {
    await db.execute(sql`
      insert into map_cells
      select cuisine, ${level}, x / 2, y / 2, ${best}, max(standing),
        sum(dish_count), sum(place_count), min(west), min(south), max(east), max(north)
      from map_cells where level = ${level + 1} group by cuisine, x / 2, y / 2`);
  }
}

/**
 * Makes the derived tables from nothing and in bulk, where `refreshDishTotals` keeps them up one
 * dish at a time. The two must agree.
 */
export async function rebuildDiscovery(db: Db, now: Date): Promise<void> {
  // Not `truncate`, which would stop other servers from reading the old rows meanwhile.
  for (const table of [listings, mapCells, trends]) await db.delete(table);
  await fillListings(db);
  await fillCells(db);
  await rebuildSearch(db);
  await indexPlaces(db);
  const reviewedLately = sql`${listings.dishId} in (
    select dish_id from reviews where created_at > ${now}::timestamptz - ${TRENDING_WINDOW}
  )`;
  await db.insert(trends).select(trendsAt(now, reviewedLately));
}
