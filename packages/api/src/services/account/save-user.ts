import { eq } from "drizzle-orm";
import { users } from "../../db/schema/users";
import type { UserRow } from "../coins/ledger";
import type { Context } from "../context";

/** Not for the balance, which only the ledger writes. */
export async function saveUser(
  { db }: Context,
  userId: string,
  changes: Partial<Omit<UserRow, "id" | "coins">>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await db.update(users).set(changes).where(eq(users.id, userId));
}
