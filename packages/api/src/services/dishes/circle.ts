import { dishes } from "@dish/api/db/schema/catalogue";
import { friendships } from "@dish/api/db/schema/people";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import {
  personVisibleTo,
  reviewIsApproved,
  type UserRef,
} from "@dish/api/services/core/visibility";
import type { Dish } from "@dish/domain/dishes/dish";
import { RATED_WELL } from "@dish/domain/dishes/ranking";
import { type SQL, sql } from "drizzle-orm";

const MOST_FRIENDS_NAMED = 3;
/** Looking up one person's review costs about as much as reading three of the dish's. */
const hasFewReviews = sql`${dishes.reviewCount} <= 3 * cardinality(circle.ids)`;

/** An array, which PostgreSQL works out once for a whole statement. */
function friendsOf(viewerId: UserRef): SQL {
  return sql`array(
    select friend_id from (
      select ${friendships.userB} from ${friendships} where ${friendships.userA} = ${viewerId}
      union all select ${friendships.userA} from ${friendships} where ${friendships.userB} = ${viewerId}
    ) ties (friend_id)
    where (select ${personVisibleTo(viewerId)} from ${users} where ${users.id} = friend_id)
  )`;
}

/** The viewer and their friends, to join once to a statement that uses `circleRatings`. */
export function circleOf(viewerId: UserRef): SQL {
  return sql`(select ${friendsOf(viewerId)} || ${viewerId}::uuid as ids offset 0) circle`;
}

const ofDish = sql`select author_id, rating, seq from ${reviews}
  where ${reviews.dishId} = ${dishes.id} and ${reviewIsApproved}`;

/** On `dishes`, newest first. `offset 0` holds each half to its own index. */
export const circleRatings: SQL<Dish["friendRatings"] | null> = sql`(
  select json_agg(json_build_object(
    'id', author_id, 'rating', rating,
    'displayName', (select display_name from ${users} where ${users.id} = author_id)
  ) order by seq desc)
  from (
    select own.* from (${ofDish} and ${hasFewReviews} offset 0) own
    where author_id = any(circle.ids)
    union all
    select own.* from unnest(circle.ids) member, lateral (${ofDish} and author_id = member offset 0) own
    where not ${hasFewReviews}
  ) known
)`;

export function presentCircle(
  viewerId: string,
  ratings: Dish["friendRatings"] | null,
): Pick<Dish, "ownRating" | "friendRatings"> {
  return {
    ownRating: ratings?.find(({ id }) => id === viewerId)?.rating ?? null,
    friendRatings: ratings?.filter(({ id }) => id !== viewerId).slice(0, MOST_FRIENDS_NAMED) ?? [],
  };
}

/** A subquery of `dish_id`s. */
export function ratedBy(who: "me" | "friends", viewerId: string): SQL {
  const authors =
    who === "me"
      ? sql`${reviews.authorId} = ${viewerId}`
      : sql`${reviews.authorId} = any(${friendsOf(viewerId)}) and ${reviews.rating} >= ${RATED_WELL}`;
  // Taken for a few rows, so that each is looked up and no table is read whole.
  return sql`select unnest(array(
    select ${reviews.dishId} from ${reviews} where ${authors} and ${reviewIsApproved}
  ))`;
}
