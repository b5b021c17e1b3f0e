import { redeemedReceipts, subscriptionPayments } from "@dish/api/db/schema/receipts";
import { rateWindows } from "@dish/api/db/schema/requests";
import type { StoreNews } from "@dish/api/platform/receipts";
import { fieldProblem } from "@dish/api/problem";
import { renewSubscription, takeBackPeriod } from "@dish/api/services/business/paid-periods";
import type { Context } from "@dish/api/services/core/context";
import { hashOf } from "@dish/api/services/core/secrets";
import { onePassOf } from "@dish/api/services/core/sweep-step";
import { inTransaction } from "@dish/api/services/core/transaction";
import { addMs, HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import { and, eq, inArray, lte, not } from "drizzle-orm";
import { takeBackCoins } from "./purchase";

const ASKED_PER_PASS = 10;
const ASK_AGAIN_MS = 10 * MINUTE_MS;

/** A payment that was never redeemed is used up too, since its receipt still looks good. */
async function refund(context: Context, transactionId: string): Promise<void> {
  const transactionHash = hashOf(transactionId);
  const [isNews] = await context.db
    .insert(redeemedReceipts)
    .values({ transactionHash, refunded: true })
    .onConflictDoUpdate({
      target: redeemedReceipts.transactionHash,
      set: { refunded: true },
      setWhere: not(redeemedReceipts.refunded),
    })
    .returning();
  if (!isNews) return;
  await takeBackCoins(context, transactionHash);
  await takeBackPeriod(context, transactionHash);
}

/** Stores repeat themselves and keep no order, and neither matters here. */
export async function heedStore(context: Context, news: StoreNews[]): Promise<void> {
  for (const item of news) {
    await ("paid" in item
      ? renewSubscription(context, item.paid)
      : refund(context, item.refundedId));
  }
}

export async function readAppStoreNotice(
  { platform }: Context,
  signedPayload: string,
): Promise<StoreNews[]> {
  const news = await platform.receiptVerifier?.readNotice?.(signedPayload);
  if (news) return news;
  throw fieldProblem("signedPayload", "The App Store did not sign this.", "receipt_refused");
}

async function askAboutRenewals(context: Context): Promise<boolean> {
  const { db, now, platform } = context;
  const renewalOf = platform.receiptVerifier?.renewalOf;
  if (!renewalOf) return false;
  // Put off first, so that another server leaves them, and a failure is tried again later.
  const due = await db
    .update(subscriptionPayments)
    .set({ askAt: addMs(now, ASK_AGAIN_MS) })
    .where(onePassOf(subscriptionPayments, lte(subscriptionPayments.askAt, now), ASKED_PER_PASS))
    .returning();
  await Promise.all(
    due.map(async ({ transactionHash, renewalToken }) => {
      const latest = renewalToken ? await renewalOf(renewalToken) : null;
      await inTransaction(context, async (inside) => {
        if (latest) await renewSubscription(inside, latest);
        if (latest && hashOf(latest.transactionId) === transactionHash) return;
        await inside.db
          .update(subscriptionPayments)
          .set({ askAt: null, renewalToken: null })
          .where(eq(subscriptionPayments.transactionHash, transactionHash));
      });
    }),
  );
  return due.length === ASKED_PER_PASS;
}

async function askAboutRefunds(context: Context): Promise<void> {
  const { db, now, platform } = context;
  if (!platform.receiptVerifier?.recentRefunds) return;
  // Once an hour among all servers: the window's row lasts that long.
  const [isDue] = await db
    .insert(rateWindows)
    .values({ key: "store refunds", used: 1, endsAt: addMs(now, HOUR_MS) })
    .onConflictDoNothing()
    .returning();
  if (!isDue) return;
  const ids = await platform.receiptVerifier.recentRefunds();
  const known = await db
    .select()
    .from(redeemedReceipts)
    .where(
      and(
        inArray(redeemedReceipts.transactionHash, ids.map(hashOf)),
        eq(redeemedReceipts.refunded, true),
      ),
    );
  const heeded = new Set(known.map(({ transactionHash }) => transactionHash));
  for (const id of ids.filter((one) => !heeded.has(hashOf(one)))) {
    await inTransaction(context, (inside) => refund(inside, id));
  }
}

export const storeSweeps = [askAboutRenewals, askAboutRefunds];
