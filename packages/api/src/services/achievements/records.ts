import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { meetMembers, meets } from "@dish/api/db/schema/meets";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { type Counter, typesOfEveryHost } from "@dish/domain/achievements/catalogue";
import type { Verdict } from "@dish/domain/achievements/progress";
import { countedMeetTypes } from "@dish/domain/meets/types";
import { inArray, type SQL, sql } from "drizzle-orm";

/**
 * A counter is the number of distinct keys among a person's eligible records. Progress, what is on
 * its way and each explanation are all read from this one definition.
 */
interface CounterSource {
  /**
   * Rows of `key`, `eligibility` (`eligible`, or a verdict), `position` (their order), and the fields
   * of an `Evidence`.
   */
  records(userId: string): SQL;
  /** The verdict on a record whose key has counted already. */
  repeated: Verdict;
}

const cuisineOfReview = sql`coalesce(${dishes.cuisine}, ${reviews.cuisine})`;

function reviewRecords(userId: string, key: SQL, alreadyListed: SQL = sql`false`): SQL {
  return sql`
    select (${key})::text as key,
      case when ${reviews.status} = 'rejected' then 'rejected'
        when ${alreadyListed} then 'already_listed'
        when ${reviews.status} = 'pending' then 'being_checked'
        else 'eligible' end as eligibility,
      ${reviews.seq} as position, 'review' as source, ${reviews.id} as id,
      coalesce(${dishes.name}, ${reviews.dishName}) as "dishName", ${reviews.dishId} as "dishId",
      ${cuisineOfReview} as cuisine, null as "meetType", ${reviews.eatenOn}::text as day
    from ${reviews}
    left join ${dishes} on ${dishes.id} = ${reviews.dishId}
    left join ${media} on ${media.id} = ${reviews.mediaId}
    where ${reviews.authorId} = ${userId}`;
}

function profilePhotoRecords(userId: string): SQL {
  return sql`
    select ${media.pictureId}::text,
      case when ${media.id} = ${users.photoId} then 'eligible' else 'being_checked' end,
      0, 'profile_photo', ${media.id}, null, null, null, null, null
    from ${users}
    join ${media} on ${media.id} = any(array[${users.photoId}, ${users.submittedPhotoId}])
    where ${users.id} = ${userId} and ${media.access} = 'private'`;
}

function meetRecords(userId: string, key: SQL, roles: SQL): SQL {
  const hadGuest = sql`exists (
    select from ${meetMembers} guests where guests.meet_id = ${meets.id} and guests.role = 'guest'
  )`;
  return sql`
    select (${key})::text as key,
      case when ${meets.state} = 'cancelled' then 'cancelled'
        when not ${inArray(meets.type, countedMeetTypes)} then 'uncounted_type'
        when ${meets.state} <> 'done' then 'upcoming'
        when not ${hadGuest} then 'no_guest'
        else 'eligible' end as eligibility,
      ${meets.startsAt} as position, 'meet' as source, ${meets.id} as id,
      ${dishes.name} as "dishName", ${meets.dishId} as "dishId",
      ${dishes.cuisine} as cuisine, ${meets.type} as "meetType", ${meets.localDay}::text as day
    from ${meetMembers}
    join ${meets} on ${meets.id} = ${meetMembers.meetId}
    left join ${dishes} on ${dishes.id} = ${meets.dishId}
    where ${meetMembers.userId} = ${userId} and ${roles}`;
}

function hostedRecords(userId: string): SQL {
  return meetRecords(userId, sql`${meets.localDay}`, sql`${meetMembers.role} <> 'guest'`);
}

/** Among the meals that count as hosted, so one a day here too. */
function hostedTypeRecords(userId: string): SQL {
  return sql`
    select "meetType" as key,
      case when not ${inArray(sql`"meetType"`, typesOfEveryHost)} then 'uncounted_type'
        when eligibility = 'eligible'
          and row_number() over (partition by key, eligibility order by position, id) > 1 then 'same_day'
        else eligibility end as eligibility,
      position, source, id, "dishName", "dishId", cuisine, "meetType", day
    from (${hostedRecords(userId)}) hosted`;
}

const dishOfReview = sql`coalesce(${reviews.dishId}, ${reviews.id})`;

export const counterSources: Record<Counter, CounterSource> = {
  reviews: { records: (userId) => reviewRecords(userId, dishOfReview), repeated: "same_dish" },
  photos: {
    records: (userId) =>
      sql`${reviewRecords(userId, sql`${media.pictureId}`)} union all ${profilePhotoRecords(userId)}`,
    repeated: "same_photo",
  },
  discoveries: {
    records: (userId) =>
      reviewRecords(
        userId,
        dishOfReview,
        sql`${reviews.dishId} is not null and ${dishes.createdBy} is distinct from ${reviews.authorId}`,
      ),
    repeated: "same_dish",
  },
  cuisines: {
    records: (userId) => reviewRecords(userId, cuisineOfReview),
    repeated: "same_cuisine",
  },
  hosted: { records: hostedRecords, repeated: "same_day" },
  hostedTypes: { records: hostedTypeRecords, repeated: "same_type" },
  guest: {
    records: (userId) => meetRecords(userId, sql`${meets.id}`, sql`${meetMembers.role} = 'guest'`),
    repeated: "counted",
  },
};
