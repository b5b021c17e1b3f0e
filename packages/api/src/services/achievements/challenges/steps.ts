import { challengeSteps } from "@dish/api/db/schema/achievements";
import { reviews } from "@dish/api/db/schema/reviews";
import {
  anyRow,
  pictureIsReused,
  pictureOfReview,
  publishedBy,
} from "@dish/api/services/achievements/review-facts";
import type { Context } from "@dish/api/services/core/context";
import { currentDishId } from "@dish/api/services/dishes/identity";
import { type SQL, sql } from "drizzle-orm";
import type { ChallengeRow } from "./deal";
import { challengeSources } from "./sources";

export const dishOfStep: SQL = currentDishId(challengeSteps.dishId);

/** On `challenge_steps`: its review is published. */
export function stepStands(userId: string): SQL {
  return anyRow(sql`${reviews} where ${publishedBy(userId)} and ${reviews.dishId} = ${dishOfStep}`);
}

/** Notes the review as a step of the challenge, if it is one. */
export async function takeStep(
  { db }: Context,
  { userId, month, code, completedAt }: ChallengeRow,
  reviewId: string,
): Promise<void> {
  const { counts } = challengeSources[code];
  if (!counts || completedAt) return;
  const key = sql`${counts.ofReview}::text`;
  await db.execute(sql`
    insert into ${challengeSteps} (user_id, month, code, key, dish_id, picture_id)
    select author_id, ${month}, ${code}, ${key}, dish_id, ${pictureOfReview} from ${reviews}
    where id = ${reviewId} and ${counts.when} and not ${pictureIsReused}
      and not ${anyRow(sql`${challengeSteps} where user_id = ${userId} and code = ${code}
        and picture_id = ${pictureOfReview} and key <> ${key}`)}
    on conflict (user_id, code, key) do update
      set dish_id = excluded.dish_id, picture_id = excluded.picture_id
      where ${challengeSteps.month} = excluded.month`);
}

/** A correction that names another dish is known by its picture, and keeps the steps that it took. */
export async function followCorrection(
  { db }: Context,
  userId: string,
  dishId: string,
): Promise<void> {
  await db.execute(sql`
    update ${challengeSteps} set dish_id = ${dishId}
    where user_id = ${userId} and picture_id = (
      select ${pictureOfReview} from ${reviews}
      where ${publishedBy(userId)} and ${reviews.dishId} = ${dishId}
    ) and not ${stepStands(userId)}`);
}
