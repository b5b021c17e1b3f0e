import { rowsOf } from "@dish/api/db/rows";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import {
  avatarOfUser,
  avatars,
  personColumns,
  presentPerson,
} from "@dish/api/services/core/person";
import { personVisibleTo, reviewIsApproved } from "@dish/api/services/core/visibility";
import { type List, PAGE_SIZE } from "@dish/domain/http/fields";
import {
  affinityOf,
  closenessOf,
  isMatch,
  mostTellingFirst,
  overlapOf,
} from "@dish/domain/taste/agreement";
import type { TasteMatch } from "@dish/domain/taste/taste";
import { inArray, sql } from "drizzle-orm";
import { sharedDishReader } from "./overlap";
import { dishOf, latestRatingsOf, sharedRatingsWith } from "./ratings";

const LATEST_DINERS_OF_A_DISH = 200;
const MOST_REVIEWS_READ = 4000;
const SHORTLISTED = 60;

/**
 * A first, rough pass whose cost is fixed: the latest diners of the viewer's latest dishes, from
 * the rarest dish on, until enough reviews have been read.
 */
async function shortlist({ db, viewer }: ViewerContext): Promise<string[]> {
  const rows = await rowsOf<{ id: string }>(
    db,
    sql`
      with own as materialized (
        select rated.dish_id, rated.rating, dish.review_count,
          sum(least(dish.review_count, ${LATEST_DINERS_OF_A_DISH}))
            over (order by dish.review_count, rated.seq desc) as reviews_read
        from ${latestRatingsOf(viewer.id)} as rated, ${dishOf(sql`rated.dish_id`)} as dish
        where dish.review_count > 1
      ), diners as materialized (
        select diner.author_id,
          sum((1.5 - abs(diner.rating - own.rating)) / ln(own.review_count + 3)) as likeness
        from own, lateral (
          select author_id, rating from ${reviews}
          where dish_id = own.dish_id and ${reviewIsApproved}
          order by seq desc limit ${LATEST_DINERS_OF_A_DISH}
        ) as diner
        where own.reviews_read <= ${MOST_REVIEWS_READ} and diner.author_id <> ${viewer.id}
        group by diner.author_id
        order by likeness desc, diner.author_id
      )
      select author_id as id from diners
      where likeness > 0 and (
        select discoverable and ${personVisibleTo(viewer.id)} from ${users}
        where id = diners.author_id
      )
      limit ${SHORTLISTED}`,
  );
  return rows.map(({ id }) => id);
}

export async function listTasteMatches(context: ViewerContext): Promise<List<TasteMatch>> {
  const { db, viewer } = context;
  const sharedWith = await sharedRatingsWith(context, await shortlist(context));
  const best = [...sharedWith]
    .filter(([, shared]) => isMatch(shared))
    .map(([id, shared]) => ({ id, shared, affinity: affinityOf(shared) }))
    .sort((one, other) => other.affinity - one.affinity)
    .slice(0, PAGE_SIZE)
    .map((match) => ({ ...match, telling: mostTellingFirst(match.shared).slice(0, 1) }));
  const [people, sharedDish] = await Promise.all([
    db
      .select(personColumns(viewer))
      .from(users)
      .leftJoin(avatars, avatarOfUser)
      .where(
        inArray(
          users.id,
          best.map(({ id }) => id),
        ),
      ),
    sharedDishReader(
      context,
      best.flatMap(({ telling }) => telling),
    ),
  ]);
  const items = best.flatMap(({ id, shared, telling }) => {
    const person = people.find((each) => each.id === id);
    const [dish] = telling.flatMap(sharedDish);
    const taste = { ...overlapOf(shared), closeness: closenessOf(shared) };
    return person && dish ? [{ ...presentPerson(context, person), taste, dish }] : [];
  });
  return { items };
}
