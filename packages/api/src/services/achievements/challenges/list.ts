import { onlyRow } from "@dish/api/db/rows";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { lockOwnAccount, type UserRow } from "@dish/api/services/core/users";
import { type Challenge, challengeRules } from "@dish/domain/achievements/challenges";
import type * as endpoints from "@dish/domain/achievements/endpoints";
import type { Position } from "@dish/domain/geo/position";
import type { EndpointResponse } from "@dish/domain/http/endpoint";
import { desc, eq } from "drizzle-orm";
import { pendingOf, progressOf } from "./count";
import { type ChallengeRow, deal, dealtFor } from "./deal";
import { homeOf, ownMonthAt } from "./month";
import { payIfMet } from "./settle";
import { stepsToward } from "./sources";

async function lastPlaceRated({ db, viewer }: ViewerContext): Promise<Position | undefined> {
  const [place] = await db
    .select({ lat: places.lat, lng: places.lng })
    .from(reviews)
    .innerJoin(places, eq(places.id, reviews.placeId))
    .where(eq(reviews.authorId, viewer.id))
    .orderBy(desc(reviews.seq))
    .limit(1);
  return place;
}

function underOwnLock<Result>(
  context: ViewerContext,
  work: (inside: ViewerContext) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (inside) => {
    await lockOwnAccount(inside);
    return work(inside);
  });
}

async function present(
  context: ViewerContext,
  person: UserRow,
  challenge: ChallengeRow,
  origin: Position | undefined,
): Promise<Challenge> {
  const { code, userId, month } = challenge;
  const { target, coins } = challengeRules[code];
  const terms = { code, target, reward: { coins } };
  const progress = challenge.completedAt ? target : await progressOf(context, challenge);
  if (progress >= target) {
    // The table may have said who came since the last count.
    if (!challenge.completedAt)
      await underOwnLock(context, (inside) => payIfMet(inside, challenge));
    const completedAt = (challenge.completedAt ?? context.now).toISOString();
    return { ...terms, progress: target, pending: 0, completedAt, nextStep: null };
  }
  const pending = Math.min(await pendingOf(context, person, challenge), target - progress);
  const steps = origin ? await stepsToward(context, code, { userId, month, origin, limit: 1 }) : [];
  return { ...terms, progress, pending, completedAt: null, nextStep: steps[0] ?? null };
}

export async function listChallenges(
  context: ViewerContext,
  { lat, lng }: Partial<Position>,
): Promise<EndpointResponse<typeof endpoints.listChallenges>> {
  const { db, viewer, now } = context;
  const person = onlyRow(await db.select().from(users).where(eq(users.id, viewer.id)));
  const given = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const origin = given ?? homeOf(person) ?? (await lastPlaceRated(context));
  const { month, ...calendar } = ownMonthAt(person, origin, now);
  const hand = { userId: viewer.id, month };
  const known = await dealtFor(context, hand);
  const dealt =
    known.length > 0 ? known : await underOwnLock(context, (inside) => deal(inside, hand, origin));
  const items: Challenge[] = [];
  for (const row of dealt) items.push(await present(context, person, row, origin));
  return { ...calendar, items };
}
