import type { Db } from "@dish/api/db/database";
import { prepared } from "@dish/api/db/prepared";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { UserRef } from "@dish/api/services/core/visibility";
import { currencyAt } from "@dish/api/services/places/country";
import type { Dish } from "@dish/domain/dishes/dish";
import { eq, type SQL, sql } from "drizzle-orm";
import { circleOf, circleRatings, presentCircle } from "./circle";
import { coverPhoto, presentPhoto } from "./photos";
import { meanRating } from "./ranking";

const cardFields = {
  id: dishes.id,
  name: dishes.name,
  cuisine: dishes.cuisine,
  avgRating: meanRating,
  reviewCount: dishes.reviewCount,
  highlighted: dishes.highlighted,
  retired: sql<boolean>`${dishes.retiredAt} is not null`,
  placeId: dishes.placeId,
  placeName: places.name,
  lat: places.lat,
  lng: places.lng,
  tags: dishes.tags,
};

/** Dishes with their place and this viewer's photo. Add the condition and the order. */
function selectCards(db: Db, viewerId: UserRef, mark: SQL<boolean>) {
  const cover = coverPhoto(db, viewerId, dishes.id);
  return db
    .select({
      card: cardFields,
      photo: { key: cover.key, thumbhash: cover.thumbhash },
      placeAddress: places.address,
      usualPrice: dishes.usualPrice,
      ratings: circleRatings,
      mark,
    })
    .from(dishes)
    .crossJoin(circleOf(viewerId))
    .innerJoin(places, eq(places.id, dishes.placeId))
    .leftJoinLateral(cover, sql`true`);
}

type CardRow = Awaited<ReturnType<typeof selectCards>>[number];

function presentCard(context: ViewerContext, row: CardRow): Dish {
  const { card, usualPrice: amount } = row;
  const currency = amount && currencyAt(card);
  return Object.assign(
    card,
    { usualPrice: amount && currency ? { amount, currency } : null },
    presentCircle(context.viewer.id, row.ratings),
    presentPhoto(context, row.photo, "small"),
  );
}

/** The dishes that these rows name, in the same order and in one query, each with more fields. */
type CardReader = <Row extends { dishId: string }, More>(
  context: ViewerContext,
  rows: Row[],
  more?: (row: Row, card: CardRow) => More,
) => Promise<(Dish & More)[]>;

/** A floor above can have a `mark` of its own on `dishes` and `places`, with no second statement. */
export function cardReader(
  name: string,
  markOf: (viewerId: SQL, now: SQL) => SQL<boolean>,
): CardReader {
  // Unread values keep PostgreSQL on one plan, which costs more to make than to run.
  const viewerId = sql`(select ${sql.placeholder("viewerId")}::uuid)`;
  const now = sql`(select ${sql.placeholder("now")}::timestamptz)`;
  const cardsByIds = prepared(name, (db) =>
    selectCards(db, viewerId, markOf(viewerId, now)).where(
      sql`${dishes.id} = any(array(select unnest(${sql.placeholder("ids")}::uuid[])))`,
    ),
  );
  return async (context, rows, more) => {
    if (rows.length === 0) return [];
    const found = await cardsByIds(context.db, {
      ids: rows.map(({ dishId }) => dishId),
      viewerId: context.viewer.id,
      now: context.now.toISOString(),
    });
    const byId = new Map(found.map((each) => [each.card.id, each]));
    return rows.flatMap((row) => {
      const card = byId.get(row.dishId);
      return card ? [Object.assign(presentCard(context, card), more?.(row, card))] : [];
    });
  };
}

export const withDishes: CardReader = cardReader("dish_cards", () => sql`false`);

export function dishesByIds(context: ViewerContext, ids: string[]): Promise<Dish[]> {
  return withDishes(
    context,
    ids.map((dishId) => ({ dishId })),
  );
}
