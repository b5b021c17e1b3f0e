import { challengeSteps } from "@dish/api/db/schema/achievements";
import { dishes, savedDishes } from "@dish/api/db/schema/catalogue";
import { reviews } from "@dish/api/db/schema/reviews";
import { anyRow, cameEarlier } from "@dish/api/services/achievements/review-facts";
import type { Context } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import type { ChallengeCode, NextStep } from "@dish/domain/achievements/challenges";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { dishesNear, hasWritten, mealsAhead, type Outlook, placesNear, savedBy } from "./nearby";

/** What a challenge counts once for life, as a review's column and as a next step's field. */
interface Key {
  ofReview: SQLWrapper;
  ofStep: SQL;
}

interface ChallengeSource {
  /** Left out of the challenge that counts meals. `when` is a condition on `reviews`. */
  counts?: Key & { when: SQL };
  /** What would count, nearest first. `unused` holds of a step whose key is new to the person. */
  suggest(context: Context, outlook: Outlook, unused: SQL): Promise<NextStep[]>;
}

const cuisine: Key = { ofReview: reviews.cuisine, ofStep: sql`near.cuisine` };
const place: Key = { ofReview: reviews.placeId, ofStep: sql`near.id` };
const dish: Key = { ofReview: reviews.dishId, ofStep: sql`near.id` };

// Each looks only at what was written earlier, so a slow moderator changes nothing.
const earlier = (like: SQL) => sql`${reviews} earlier where ${like} and ${cameEarlier}`;
const isFirst = (like: SQL) => sql`not ${anyRow(earlier(like))}`;
const sameAuthor = sql`earlier.author_id = ${reviews.authorId}`;
const samePlace = sql`earlier.place_id = ${reviews.placeId}`;

async function firstFound(...searches: (() => Promise<NextStep[]>)[]): Promise<NextStep[]> {
  for (const search of searches) {
    const found = await search();
    if (found.length > 0) return found;
  }
  return [];
}

export const challengeSources: Record<ChallengeCode, ChallengeSource> = {
  "first-at-places": {
    counts: { ...place, when: isFirst(samePlace) },
    suggest: (context, outlook, unused) =>
      placesNear(
        context,
        outlook,
        sql`not ${anyRow(sql`${reviews} where place_id = near.id and ${reviewIsApproved}`)} and ${unused}`,
      ),
  },
  "new-cuisines": {
    counts: {
      ...cuisine,
      when: sql`${reviews.cuisine} <> 'other'
        and ${isFirst(sql`${sameAuthor} and earlier.cuisine = ${reviews.cuisine}`)}`,
    },
    async suggest(context, outlook, unused) {
      const wanted = sql`near.cuisine <> 'other' and ${unused}`;
      const many = { ...outlook, limit: outlook.limit * 10 };
      const found = [
        ...(await dishesNear(context, many, wanted)),
        ...(await placesNear(context, many, wanted)),
      ];
      return found.filter(
        (step, at) => found.findIndex((one) => one.cuisine === step.cuisine) === at,
      );
    },
  },
  "shared-meal": {
    // With no meet to join, one hosts a dish, and with no dish one first rates one.
    suggest: (context, outlook) =>
      firstFound(
        () => mealsAhead(context, outlook),
        () => dishesNear(context, outlook, sql`true`),
        () => placesNear(context, outlook, sql`true`),
      ),
  },
  "second-opinions": {
    counts: {
      ...dish,
      when: sql`(select count(*) from (
        select from ${earlier(sql`earlier.dish_id = ${reviews.dishId}`)} limit 2
      ) opinions) = 1`,
    },
    suggest: (context, outlook, unused) =>
      dishesNear(
        context,
        outlook,
        sql`(select review_count from ${dishes} where id = near.id) = 1 and ${unused}`,
      ),
  },
  "new-places": {
    counts: { ...place, when: isFirst(sql`${sameAuthor} and ${samePlace}`) },
    suggest: placesNear,
  },
  "want-to-try": {
    counts: {
      ...dish,
      when: anyRow(
        sql`${savedDishes} where dish_id = ${reviews.dishId} and user_id = ${reviews.authorId}`,
      ),
    },
    suggest: (context, outlook, unused) =>
      dishesNear(context, outlook, unused, savedBy(outlook.userId)),
  },
};

export function stepsToward(
  context: Context,
  code: ChallengeCode,
  outlook: Outlook,
): Promise<NextStep[]> {
  const { counts, suggest } = challengeSources[code];
  const { userId } = outlook;
  const unused = counts
    ? sql`not ${hasWritten(userId, sql`${counts.ofReview} = ${counts.ofStep}`)}
      and not ${anyRow(sql`${challengeSteps}
        where user_id = ${userId} and code = ${code} and key = ${counts.ofStep}::text`)}`
    : sql`true`;
  return suggest(context, outlook, unused);
}
