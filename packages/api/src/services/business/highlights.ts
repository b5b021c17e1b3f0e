import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { withDishes } from "@dish/api/services/dishes/cards";
import { isListed } from "@dish/api/services/dishes/ranking";
import type { Dish } from "@dish/domain/dishes/dish";
import type { List } from "@dish/domain/http/fields";
import { and, desc, eq, inArray, ne, or, sql } from "drizzle-orm";
import { ownDish, requireOwnPlace } from "./ownership";
import { planOf } from "./subscription";

const isHighlighted = eq(dishes.highlighted, true);
const mostReviewedFirst = sql`${desc(dishes.reviewCount)}, ${dishes.seq}`;

export async function listBusinessDishes(
  context: ViewerContext,
  placeId: string,
  cursor: string | undefined,
): Promise<List<Dish>> {
  await requireOwnPlace(context, placeId);
  const rows = await context.db
    .select({ dishId: dishes.id })
    .from(dishes)
    .where(and(eq(dishes.placeId, placeId), or(isListed, isHighlighted)))
    .orderBy(mostReviewedFirst)
    .limit(PAGE_LIMIT)
    .offset(offsetOf(cursor));
  const page = offsetPageOf(rows, cursor);
  return { ...page, items: await withDishes(context, page.items) };
}

export async function putHighlight(
  context: ViewerContext,
  dishId: string,
  highlighted: boolean,
): Promise<void> {
  const { db, viewer } = context;
  await lockOwnAccount(context);
  const { id, placeId } = await ownDish(context, dishId);
  if (highlighted) {
    const limit = (await planOf(context, viewer.id)).allowance.highlights;
    const others = await db.$count(
      dishes,
      and(eq(dishes.placeId, placeId), isHighlighted, ne(dishes.id, id)),
    );
    if (others >= limit) {
      throw new Problem("highlight_limit", `Your plan highlights ${limit} dishes at each place.`, {
        extra: { limit },
      });
    }
  }
  await db.update(dishes).set({ highlighted }).where(eq(dishes.id, id));
}

/** At each of the owner's places, the most reviewed keep their badge. */
export async function trimHighlights(
  { db }: Context,
  ownerId: string,
  limit: number,
): Promise<void> {
  const ranked = db
    .select({
      id: dishes.id,
      rank: sql`row_number() over (partition by ${dishes.placeId} order by ${mostReviewedFirst})`.as(
        "rank",
      ),
    })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(and(eq(places.ownerId, ownerId), isHighlighted))
    .as("ranked");
  const surplus = db.select({ id: ranked.id }).from(ranked).where(sql`${ranked.rank} > ${limit}`);
  await db.update(dishes).set({ highlighted: false }).where(inArray(dishes.id, surplus));
}
