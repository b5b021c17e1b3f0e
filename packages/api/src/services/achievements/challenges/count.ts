import { onlyRow, rowsOf } from "@dish/api/db/rows";
import { challengeSteps } from "@dish/api/db/schema/achievements";
import { meetMembers, meets } from "@dish/api/db/schema/meets";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { mealRecords } from "@dish/api/services/achievements/meal-records";
import { anyRow, pictureIsReused, waitingFrom } from "@dish/api/services/achievements/review-facts";
import type { Context } from "@dish/api/services/core/context";
import type { UserRow } from "@dish/api/services/core/users";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { eq, type SQL, sql } from "drizzle-orm";
import type { ChallengeRow } from "./deal";
import { ownMonthAt } from "./month";
import { meetIsIn } from "./nearby";
import { challengeSources } from "./sources";
import { dishOfStep, stepStands } from "./steps";

/** A meal counts once someone else at the table says that one came, or nobody has objected for so long. */
export const TIME_TO_OBJECT_MS = DAY_MS;

function mealsOf({ userId, month }: ChallengeRow, now: Date): SQL {
  const isSettled = sql`${meets.startsAt} <= ${addMs(now, -TIME_TO_OBJECT_MS).toISOString()}
    or ${anyRow(sql`${meetMembers} other where other.meet_id = ${meets.id}
      and other.user_id <> ${userId} and not other.missed_meal and ${userId} <> all(other.absent_ids)`)}`;
  return sql`(
    select eligibility = 'eligible' and key::boolean as counts
    from (${mealRecords(userId, isSettled, meetIsIn(month))}) records
    where eligibility in ('eligible', 'upcoming')
  ) meals`;
}

async function countOf({ db }: Context, what: SQL, from: SQL): Promise<number> {
  const rows = await rowsOf<{ count: number }>(db, sql`select count(${what}) from ${from}`);
  return onlyRow(rows).count;
}

/** Steps count while their reviews stand, and two whose dishes were merged count as one. */
export function progressOf(context: Context, challenge: ChallengeRow): Promise<number> {
  const { userId, month, code } = challenge;
  if (!challengeSources[code].counts) {
    return countOf(context, sql`*`, sql`${mealsOf(challenge, context.now)} where counts`);
  }
  return countOf(
    context,
    sql`distinct ${dishOfStep}`,
    sql`${challengeSteps} where user_id = ${userId} and month = ${month} and code = ${code}
      and ${stepStands(userId)}`,
  );
}

export async function pendingOf(
  context: Context,
  person: UserRow,
  challenge: ChallengeRow,
): Promise<number> {
  const { month, code } = challenge;
  const { counts } = challengeSources[code];
  if (!counts) {
    return countOf(context, sql`*`, sql`${mealsOf(challenge, context.now)} where not counts`);
  }
  const key = sql<string>`${counts.ofReview}::text`;
  const stepAwaitsIt = sql`(
    select month = ${month} and not ${stepStands(person.id)} from ${challengeSteps}
    where user_id = ${person.id} and code = ${code} and key = ${key})`;
  const waiting = await context.db
    .select({ key, writtenAt: reviews.createdAt, lat: places.lat, lng: places.lng })
    .from(reviews)
    .innerJoin(places, eq(places.id, reviews.placeId))
    .where(sql`${waitingFrom(person.id)} and not ${pictureIsReused}
      and coalesce(${stepAwaitsIt}, ${counts.when})`);
  const ofMonth = waiting.filter(
    (review) => ownMonthAt(person, review, review.writtenAt).month === month,
  );
  return new Set(ofMonth.map((review) => review.key)).size;
}
