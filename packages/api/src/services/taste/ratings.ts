import { rowsOf } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import {
  personVisibleTo,
  reviewIsApproved,
  type UserRef,
} from "@dish/api/services/core/visibility";
import type { DishRatings } from "@dish/domain/taste/agreement";
import type { Palate, Rated } from "@dish/domain/taste/palate";
import { type SQL, sql } from "drizzle-orm";

/** How many of a person's latest reviews stand for their taste, where not all are read. */
const LATEST_RATINGS = 300;

export type SharedRatings = DishRatings & { dishId: string };

/** A subquery of `dish_id`, `rating` and `seq`. */
export function latestRatingsOf(personId: UserRef): SQL {
  return sql`(
    select dish_id, rating, seq from ${reviews}
    where author_id = ${personId} and ${reviewIsApproved} order by seq desc limit ${LATEST_RATINGS}
  )`;
}

/** Joins one row by its key. Without the limit, the planner may choose to read every dish. */
export function dishOf(dishId: SQL): SQL {
  return sql`lateral (select * from ${dishes} where ${dishes.id} = ${dishId} limit 1)`;
}

function visibleAmong({ viewer }: ViewerContext, ids: string[]): SQL {
  return sql`(
    select id from ${users}
    where id = any(${sql.param(ids)}::uuid[]) and ${personVisibleTo(viewer.id)}
  )`;
}

async function rowsByPerson<Row>({ db }: ViewerContext, query: SQL): Promise<Map<string, Row[]>> {
  const byPerson = new Map<string, Row[]>();
  for (const row of await rowsOf<Row & { personId: string }>(db, query)) {
    const rows = byPerson.get(row.personId) ?? [];
    rows.push(row);
    byPerson.set(row.personId, rows);
  }
  return byPerson;
}

/**
 * Every dish that the viewer and each of these people have both rated. It reads the people's own
 * reviews and never a dish's, which can be far more. Someone hidden from the viewer shares none.
 */
export async function sharedRatingsWith(
  context: ViewerContext,
  ids: string[],
): Promise<Map<string, SharedRatings[]>> {
  if (ids.length === 0) return new Map();
  // Grouped, since a join of the two sides would be planned for people with few reviews.
  return rowsByPerson(
    context,
    sql`
      with rated as materialized (
        select author_id, dish_id, rating,
          max(rating) filter (where author_id = ${context.viewer.id})
            over (partition by dish_id) as own_rating
        from ${reviews}
        where ${reviewIsApproved}
          and author_id = any(array${visibleAmong(context, ids)} || ${context.viewer.id}::uuid)
      )
      select author_id as "personId", dish_id as "dishId", own_rating as "yourRating",
        rating as "theirRating", dish.spread
      from rated, ${dishOf(sql`rated.dish_id`)} as dish
      where own_rating is not null and author_id <> ${context.viewer.id}
      order by dish.seq desc, author_id`,
  );
}

/** Someone who is hidden from the viewer, or has no review, is left out. */
export function palatesOf(context: ViewerContext, ids: string[]): Promise<Map<string, Palate>> {
  return rowsByPerson<Rated>(
    context,
    sql`
      select person.id as "personId", dish.id as "dishId", dish.name, dish.name_key as "nameKey",
        dish.cuisine, rated.rating
      from ${visibleAmong(context, ids)} as person,
        lateral ${latestRatingsOf(sql`person.id`)} as rated,
        ${dishOf(sql`rated.dish_id`)} as dish
      order by rated.seq desc`,
  );
}
