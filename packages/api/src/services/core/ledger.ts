import { coinTransactions } from "@dish/api/db/schema/coins";
import { users } from "@dish/api/db/schema/users";
import { Problem } from "@dish/api/problem";
import type { CoinKind } from "@dish/domain/coins/ledger";
import { extendedPremium } from "@dish/domain/coins/premium";
import { and, eq } from "drizzle-orm";
import type { Context } from "./context";
import { lockUser } from "./users";

export interface CoinMove {
  userId: string;
  delta: number;
  kind: CoinKind;
  /** What it was for, as the history shows it. */
  refId?: string;
  /** Names the cause. A move whose reference is already in the ledger does nothing. */
  reference: string;
}

/** The only writer of the ledger and the balance. A closed account's balance never moves again. */
export async function moveCoins(
  context: Context,
  move: CoinMove,
): Promise<{ coins: number; moved: boolean }> {
  const { coins, closedAt } = await lockUser(context, move.userId);
  if (closedAt) return { coins, moved: false };
  const balanceAfter = coins + move.delta;
  const written = await context.db
    .insert(coinTransactions)
    .values({ ...move, balanceAfter, createdAt: context.now })
    .onConflictDoNothing({ target: coinTransactions.reference })
    .returning({ id: coinTransactions.id });
  if (written.length === 0) return { coins, moved: false };
  if (balanceAfter < 0) {
    throw new Problem(
      "insufficient_coins",
      `This costs ${-move.delta} coins and you have ${coins}.`,
      {
        extra: { price: -move.delta, coins },
      },
    );
  }
  await context.db.update(users).set({ coins: balanceAfter }).where(eq(users.id, move.userId));
  return { coins: balanceAfter, moved: true };
}

export async function addPremiumDays(
  context: Context,
  userId: string,
  days: number,
): Promise<void> {
  const { premiumUntil } = await lockUser(context, userId);
  await context.db
    .update(users)
    .set({ premiumUntil: extendedPremium(premiumUntil, days, context.now) })
    .where(eq(users.id, userId));
}

/** A review can change its id, and the history must go on naming what was boosted. */
export async function refileBoosts(
  { db }: Context,
  review: { id: string; authorId: string },
  successorId: string,
): Promise<void> {
  const { userId, refId } = coinTransactions;
  await db
    .update(coinTransactions)
    .set({ refId: successorId })
    .where(and(eq(userId, review.authorId), eq(refId, review.id)));
}
