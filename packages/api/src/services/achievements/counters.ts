import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { Counter } from "@dish/domain/achievements/catalogue";
import type { Verdict } from "@dish/domain/achievements/progress";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { guestRecords, hostedRecords, hostedTypeRecords } from "./meal-records";
import {
  anyRow,
  listedBy,
  neighbourhoodOfReview,
  pictureIsReused,
  pictureOfReview,
  publishedBy,
  waitingFrom,
} from "./review-facts";

/** A counter is the number of distinct keys among a person's eligible records. */
interface CounterSource {
  /**
   * Rows of `key`, `eligibility` (`eligible`, or a verdict), `position` (their order), and the fields
   * of an `Evidence`.
   */
  records(userId: string): SQL;
  /** The verdict on a record whose key has counted already. */
  repeated: Verdict;
  /** A row for each key that counts. It must read no further than its caller's limit needs. */
  counted(userId: string): SQL;
  /** A row for each further key that is being checked, or is still to come. */
  awaited(userId: string): SQL;
}

/** The first that holds is why a review does not count. */
type Obstacles = Partial<Record<Verdict, SQL>>;

const reuse: Obstacles = { same_photo: pictureIsReused };

function isClearOf(obstacles: Obstacles): SQL {
  return sql`not (${sql.join([sql`false`, ...Object.values(obstacles)], sql` or `)})`;
}

function reviewRecords(userId: string, key: SQLWrapper, obstacles: Obstacles): SQL {
  const verdicts = Object.entries(obstacles).map(
    ([verdict, holds]) => sql`when ${holds} then ${verdict}::text`,
  );
  return sql`
    select (${key})::text as key,
      case when ${reviews.status} = 'rejected' then 'rejected' ${sql.join(verdicts, sql` `)}
        when ${reviews.status} = 'pending' then 'being_checked'
        else 'eligible' end as eligibility,
      ${reviews.seq} as position, 'review' as source, ${reviews.id} as id,
      coalesce(listed.name, ${reviews.dishName}) as "dishName", ${reviews.dishId} as "dishId",
      coalesce(listed.cuisine, ${reviews.cuisine}) as cuisine, null as "meetType",
      ${reviews.eatenOn}::text as day
    from ${reviews} left join ${dishes} listed on listed.id = ${reviews.dishId}
    where ${reviews.authorId} = ${userId}`;
}

function eachReview(obstacles: Obstacles): CounterSource {
  const clear = (which: SQL) =>
    sql`select from ${reviews} where ${which} and ${isClearOf(obstacles)}`;
  return {
    records: (userId) => reviewRecords(userId, reviews.id, obstacles),
    repeated: "same_dish",
    counted: (userId) => clear(publishedBy(userId)),
    awaited: (userId) => clear(waitingFrom(userId)),
  };
}

/** Leaps along the column's index from one value to the next. `expected` is a waiting review's. */
function eachValueOf(
  column: SQLWrapper,
  repeated: Verdict,
  obstacles: Obstacles,
  expected: SQLWrapper = column,
): CounterSource {
  const clear = (which: SQL) => sql`${reviews} where ${which} and ${isClearOf(obstacles)}`;
  return {
    records: (userId) => reviewRecords(userId, sql`coalesce(${column}, ${expected})`, obstacles),
    repeated,
    counted: (userId) => sql`
      with recursive found(key) as (
        select ''::text
        union all select (
          select ${column} from ${clear(publishedBy(userId))} and ${column} > found.key
          order by ${column} limit 1
        ) from found where key is not null
      ) select from found where key <> ''`,
    awaited: (userId) => sql`
      select from (select distinct ${expected} as key from ${clear(waitingFrom(userId))}) waiting
      where not ${anyRow(sql`${clear(publishedBy(userId))} and ${column} = waiting.key`)}`,
  };
}

function ownDishes(which: SQL, obstacles: Obstacles): CounterSource {
  const alreadyListed = anyRow(sql`${dishes} where ${dishes.id} = ${reviews.dishId}
    and ${dishes.reviewCount} > 0 and ${dishes.createdBy} is distinct from ${reviews.authorId}`);
  return {
    ...eachReview({ already_listed: alreadyListed, ...reuse, ...obstacles }),
    counted: (userId) =>
      sql`select from ${dishes} where ${which} and ${listedBy(userId, isClearOf(reuse))}`,
  };
}

function profilePhotoRecords(userId: string): SQL {
  return sql`
    select ${media.pictureId}::text as key,
      case when ${media.id} = ${users.photoId} then 'eligible' else 'being_checked' end as eligibility,
      0 as position, 'profile_photo', ${media.id}, null, null::uuid, null, null, null
    from ${users}
    join ${media} on ${media.id} = any(array[${users.photoId}, ${users.submittedPhotoId}])
    where ${users.id} = ${userId} and ${media.access} = 'private'`;
}

function photos(): CounterSource {
  const ofReviews = eachReview(reuse);
  const portrait = (userId: string, eligibility: string) => sql`
    select from (${profilePhotoRecords(userId)}) portrait
    where eligibility = ${eligibility} and not ${anyRow(sql`${media} copy
      where copy.picture_id = portrait.key::uuid
        and ${anyRow(sql`${reviews} where ${reviews.mediaId} = copy.id and ${reviews.status} = 'approved'`)}`)}`;
  return {
    records: (userId) =>
      sql`${reviewRecords(userId, pictureOfReview, {})} union all ${profilePhotoRecords(userId)}`,
    repeated: "same_photo",
    counted: (userId) =>
      sql`${portrait(userId, "eligible")} union all ${ofReviews.counted(userId)}`,
    awaited: (userId) => sql`
      ${portrait(userId, "being_checked")} and not exists (${portrait(userId, "eligible")})
      union all ${ofReviews.awaited(userId)}`,
  };
}

/** Meals are few, so they are counted from their records. */
function meals(records: CounterSource["records"], repeated: Verdict): CounterSource {
  const keys = (userId: string, having: SQL) =>
    sql`select from (${records(userId)}) records group by key having ${having}`;
  const counts = sql`bool_or(eligibility = 'eligible')`;
  return {
    records,
    repeated,
    counted: (userId) => keys(userId, counts),
    awaited: (userId) => keys(userId, sql`bool_or(eligibility = 'upcoming') and not ${counts}`),
  };
}

const hasFollowers = sql`${dishes.reviewCount} > 1`;

export const counterSources: Record<Counter, CounterSource> = {
  reviews: eachReview({}),
  photos: photos(),
  discoveries: ownDishes(sql`true`, {}),
  followed: ownDishes(hasFollowers, {
    not_followed: sql`not ${anyRow(sql`${dishes} where ${dishes.id} = ${reviews.dishId} and ${hasFollowers}`)}`,
  }),
  cuisines: eachValueOf(reviews.cuisine, "same_cuisine", {
    no_cuisine: sql`${reviews.cuisine} = 'other'`,
    ...reuse,
  }),
  neighbourhoods: eachValueOf(
    reviews.neighbourhood,
    "same_neighbourhood",
    reuse,
    neighbourhoodOfReview,
  ),
  hosted: meals(hostedRecords, "same_day"),
  hostedTypes: meals(hostedTypeRecords, "same_type"),
  guest: meals(guestRecords, "counted"),
};
