import { onlyRow } from "@dish/api/db/rows";
import { users } from "@dish/api/db/schema/users";
import { Problem } from "@dish/api/problem";
import { eq } from "drizzle-orm";
import type { Context, ViewerContext } from "./context";

export type UserRow = typeof users.$inferSelect;

/** Serialises everything that spends, earns or counts for one person. */
export async function lockUser({ db }: Context, userId: string): Promise<UserRow> {
  // "No key update" still lets other transactions insert rows that refer to this user.
  return onlyRow(await db.select().from(users).where(eq(users.id, userId)).for("no key update"));
}

/** The account may have closed while this request waited for the lock. */
export async function lockOwnAccount(context: ViewerContext): Promise<UserRow> {
  const user = await lockUser(context, context.viewer.id);
  if (user.closedAt) throw new Problem("unauthenticated", "This account is closed.");
  return user;
}

/** Not for the balance, which only the ledger writes. */
export async function saveUser(
  { db }: Context,
  userId: string,
  changes: Partial<Omit<UserRow, "id" | "coins">>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await db.update(users).set(changes).where(eq(users.id, userId));
}
