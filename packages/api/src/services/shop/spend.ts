import { randomUUID } from "node:crypto";
import { photoUnlocks } from "@dish/api/db/schema/people";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { orNotFound, Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { addPremiumDays, moveCoins } from "@dish/api/services/core/ledger";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { reviewVisibleTo, seesClearPhoto } from "@dish/api/services/core/visibility";
import { sendPaidInvitation } from "@dish/api/services/meets/paid-invitation";
import { lockVisiblePair } from "@dish/api/services/people/lock-pair";
import type { Spend } from "@dish/domain/coins/endpoints";
import { isPremium } from "@dish/domain/coins/premium";
import {
  BOOST_DAYS,
  coinPrices,
  type PremiumPeriod,
  premiumOffers,
} from "@dish/domain/coins/prices";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq } from "drizzle-orm";

/** Each of these can be bought again later, so the buyer's row lock is what stops a double charge. */
async function charge(context: ViewerContext, kind: Spend["kind"], refId: string, price: number) {
  const reference = `${kind}:${randomUUID()}`;
  await moveCoins(context, { userId: context.viewer.id, delta: -price, kind, refId, reference });
}

async function unlockPhoto(context: ViewerContext, targetId: string): Promise<void> {
  const { db, now } = context;
  const { self, other } = await lockVisiblePair(context, targetId);
  const viewer = { ...context.viewer, premium: isPremium(self.premiumUntil, now) };
  if (await db.$count(users, and(eq(users.id, targetId), seesClearPhoto(viewer, targetId)))) return;
  if (!other.photoId) throw new Problem("no_photo_to_unlock", "This person has no photo.");
  await charge(context, "unlock", targetId, coinPrices.unlock);
  await db.insert(photoUnlocks).values({ viewerId: viewer.id, targetId });
}

async function boostReview(context: ViewerContext, reviewId: string): Promise<void> {
  const { db, now, viewer } = context;
  await lockOwnAccount(context);
  const [found] = await db
    .select()
    .from(reviews)
    .where(and(eq(reviews.id, reviewId), reviewVisibleTo(viewer.id)))
    .for("no key update");
  const review = orNotFound(found, "review");
  if (review.authorId !== viewer.id) {
    throw new Problem("forbidden", "Only its author can boost a review.");
  }
  if (review.status !== "approved") {
    throw new Problem("review_not_published", "Only a published review can be boosted.");
  }
  if (review.boostedUntil && review.boostedUntil > now) return;
  await charge(context, "boost", reviewId, coinPrices.boost);
  await db
    .update(reviews)
    .set({ boostedUntil: addMs(now, BOOST_DAYS * DAY_MS) })
    .where(eq(reviews.id, reviewId));
}

async function redeemPremium(context: ViewerContext, period: PremiumPeriod): Promise<void> {
  const { coins, days } = premiumOffers[period];
  await charge(context, "premium", period, coins);
  await addPremiumDays(context, context.viewer.id, days);
}

function deliver(context: ViewerContext, order: Spend): Promise<void> {
  switch (order.kind) {
    case "unlock":
      return unlockPhoto(context, order.refId);
    case "boost":
      return boostReview(context, order.refId);
    case "invite":
      return sendPaidInvitation(context, order.meetId, order.refId);
    case "premium":
      return redeemPremium(context, order.period);
  }
}

export async function spendCoins(context: ViewerContext, order: Spend): Promise<{ coins: number }> {
  await deliver(context, order);
  const { coins } = await lockOwnAccount(context);
  return { coins };
}
