import { subscriptions } from "@dish/api/db/schema/business";
import { redeemedReceipts, subscriptionPayments } from "@dish/api/db/schema/receipts";
import type { Payment } from "@dish/api/platform/receipts";
import type { Context } from "@dish/api/services/core/context";
import { nudge } from "@dish/api/services/core/notify";
import type { PaidFor } from "@dish/api/services/core/redeem-receipt";
import { hashOf } from "@dish/api/services/core/secrets";
import { lockUser } from "@dish/api/services/core/users";
import { type SubscriptionProductId, subscriptionProductIds } from "@dish/domain/coins/products";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import { eq, not } from "drizzle-orm";

const latestOf = (...instants: Date[]) => new Date(Math.max(...instants.map(Number)));

/** Daily, to learn of a cancellation, and often around the period's end. */
function nextAsking(now: Date, paidUntil: Date): Date {
  const untilEnd = paidUntil.getTime() - now.getTime() - HOUR_MS;
  return addMs(
    now,
    untilEnd < -DAY_MS ? HOUR_MS : Math.min(Math.max(untilEnd, 10 * MINUTE_MS), DAY_MS),
  );
}

/** Hold the owner's lock. Time already paid for is never lost, nor does an older period change the plan. */
export async function addPaidPeriod(
  { db, now }: Context,
  ownerId: string,
  { productId, transactionId, renews, renewalToken }: PaidFor<SubscriptionProductId>,
  paidUntil: Date,
): Promise<void> {
  const [current] = await db.select().from(subscriptions).where(eq(subscriptions.ownerId, ownerId));
  const renewsAt = latestOf(paidUntil, current?.renewsAt ?? paidUntil);
  // Within the hour, since a period that will renew is reported as ending that much later.
  if (renewsAt <= addMs(paidUntil, HOUR_MS)) {
    const lapsed = renewsAt <= now && (current?.lapsed ?? false);
    const period = { plan: productId, renewsAt, cancelled: renews === false, lapsed };
    await db
      .insert(subscriptions)
      .values({ ownerId, ...period })
      .onConflictDoUpdate({ target: subscriptions.ownerId, set: period });
  }
  const payment = {
    paidUntil,
    renewalToken,
    askAt: renewalToken ? nextAsking(now, paidUntil) : null,
  };
  await db
    .insert(subscriptionPayments)
    .values({ transactionHash: hashOf(transactionId), ownerId, ...payment })
    .onConflictDoUpdate({ target: subscriptionPayments.transactionHash, set: payment });
}

/** For a payment that the store reports. A first subscription and coins come through the app. */
export async function renewSubscription(context: Context, payment: Payment): Promise<void> {
  const { db } = context;
  const { buyerId, expiresAt } = payment;
  const productId = subscriptionProductIds.find((id) => id === payment.productId);
  const hasSubscription = () => db.$count(subscriptions, eq(subscriptions.ownerId, buyerId));
  if (!productId || !expiresAt || !(await hasSubscription())) return;
  if ((await lockUser(context, buyerId)).closedAt) return;
  const [standing] = await db
    .insert(redeemedReceipts)
    .values({ transactionHash: hashOf(payment.transactionId) })
    .onConflictDoUpdate({
      target: redeemedReceipts.transactionHash,
      set: { refunded: false },
      setWhere: not(redeemedReceipts.refunded),
    })
    .returning();
  if (!standing) return;
  await addPaidPeriod(context, buyerId, { ...payment, productId }, expiresAt);
  await nudge(context, [buyerId]);
}

/** The subscription then runs as far as its other payments take it, or ends now. */
export async function takeBackPeriod(context: Context, transactionHash: string): Promise<void> {
  const { db, now } = context;
  const thisPayment = eq(subscriptionPayments.transactionHash, transactionHash);
  const [refunded] = await db.select().from(subscriptionPayments).where(thisPayment);
  if (!refunded || refunded.paidUntil <= now) return;
  const { ownerId } = refunded;
  await lockUser(context, ownerId);
  // The row stays, since the store may go on renewing.
  await db.update(subscriptionPayments).set({ paidUntil: now }).where(thisPayment);
  const payments = await db
    .select()
    .from(subscriptionPayments)
    .where(eq(subscriptionPayments.ownerId, ownerId));
  await db
    .update(subscriptions)
    .set({ renewsAt: latestOf(...payments.map(({ paidUntil }) => paidUntil)) })
    .where(eq(subscriptions.ownerId, ownerId));
  await nudge(context, [ownerId]);
}
