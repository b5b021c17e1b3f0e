import { dishes } from "@dish/api/db/schema/catalogue";
import { meetMembers, meets } from "@dish/api/db/schema/meets";
import { meetVisibleTo } from "@dish/api/services/meets/conditions";
import { mealWasShared } from "@dish/api/services/meets/shared-meals";
import { typesOfEveryHost } from "@dish/domain/achievements/catalogue";
import { countedMeetTypes } from "@dish/domain/meets/types";
import { inArray, type SQL, sql } from "drizzle-orm";

export function mealRecords(userId: string, key: SQL, which: SQL): SQL {
  return sql`
    select (${key})::text as key,
      case when ${meets.state} = 'cancelled' then 'cancelled'
        when not ${inArray(meets.type, countedMeetTypes)} then 'uncounted_type'
        when ${meets.state} <> 'done' then 'upcoming'
        when ${meets.seatsTaken} < 2 then 'no_guest'
        when not ${mealWasShared} then 'missed_meal'
        else 'eligible' end as eligibility,
      ${meets.startsAt} as position, 'meet' as source, ${meets.id} as id,
      ${dishes.name} as "dishName", ${meets.dishId} as "dishId",
      ${dishes.cuisine} as cuisine, ${meets.type} as "meetType", ${meets.localDay}::text as day
    from ${meetMembers}
    join ${meets} on ${meets.id} = ${meetMembers.meetId}
    left join ${dishes} on ${dishes.id} = ${meets.dishId}
    where ${meetMembers.userId} = ${userId} and ${which}`;
}

export function guestRecords(userId: string): SQL {
  return mealRecords(userId, sql`${meets.id}`, sql`${meetMembers.role} = 'guest'`);
}

export function hostedRecords(userId: string): SQL {
  return mealRecords(userId, sql`${meets.localDay}`, sql`${meetMembers.role} <> 'guest'`);
}

/** Among the meals that count as hosted, so one a day here too, whether it is over or to come. */
export function hostedTypeRecords(userId: string): SQL {
  const hopeful = sql`eligibility in ('eligible', 'upcoming')`;
  return sql`
    select "meetType" as key,
      case when not ${inArray(sql`"meetType"`, typesOfEveryHost)} then 'uncounted_type'
        when ${hopeful}
          and row_number() over (partition by key, ${hopeful} order by position, id) > 1 then 'same_day'
        else eligibility end as eligibility,
      position, source, id, "dishName", "dishId", cuisine, "meetType", day
    from (${hostedRecords(userId)}) hosted`;
}

export function meetIsHiddenFrom(userId: string, meetId: SQL): SQL {
  return sql`exists (select from ${meets} where ${meets.id} = ${meetId} and not ${meetVisibleTo(userId)})`;
}
