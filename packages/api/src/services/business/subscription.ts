import { subscriptions } from "@dish/api/db/schema/business";
import { places } from "@dish/api/db/schema/places";
import { orNotFound, Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { type PaidFor, redeemReceipt } from "@dish/api/services/core/redeem-receipt";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { allowances, type Plan, planMonths } from "@dish/domain/business/plans";
import type { SubscriptionProductId } from "@dish/domain/coins/products";
import { eq } from "drizzle-orm";
import { Temporal } from "temporal-polyfill";
import { addPaidPeriod } from "./paid-periods";

export async function planOf({ db, now }: Context, ownerId: string): Promise<Plan> {
  const [row] = await db.select().from(subscriptions).where(eq(subscriptions.ownerId, ownerId));
  if (!row) return { subscription: null, allowance: allowances.free };
  const inForce = row.renewsAt > now;
  const status = row.cancelled ? "cancelled" : inForce ? "active" : "past_due";
  return {
    subscription: { plan: row.plan, status, renewsAt: row.renewsAt.toISOString(), inForce },
    allowance: inForce ? allowances.subscribed : allowances.free,
  };
}

function monthsAfter(instant: Date, months: number): Date {
  const start = Temporal.Instant.from(instant.toISOString()).toZonedDateTimeISO("UTC");
  return new Date(start.add({ months }).epochMilliseconds);
}

/** The store's own expiry counts where it gives one. */
export async function subscribe(
  context: ViewerContext,
  payment: PaidFor<SubscriptionProductId>,
): Promise<Plan> {
  const { db, now, viewer } = context;
  await lockOwnAccount(context);
  const { subscription } = await planOf(context, viewer.id);
  if (!subscription && (await db.$count(places, eq(places.ownerId, viewer.id))) === 0) {
    throw new Problem("forbidden", "A subscription needs an approved claim.");
  }
  await redeemReceipt(context, payment);
  const paidUntil = subscription?.inForce ? new Date(subscription.renewsAt) : now;
  const end = payment.expiresAt ?? monthsAfter(paidUntil, planMonths[payment.productId]);
  await addPaidPeriod(context, viewer.id, payment, end);
  return planOf(context, viewer.id);
}

export async function cancelSubscription(context: ViewerContext): Promise<Plan> {
  const { db, viewer } = context;
  const [cancelled] = await db
    .update(subscriptions)
    .set({ cancelled: true })
    .where(eq(subscriptions.ownerId, viewer.id))
    .returning();
  orNotFound(cancelled, "subscription");
  return planOf(context, viewer.id);
}
