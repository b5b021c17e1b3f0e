import { Problem } from "../../problem";
import { lockUser, type UserRow } from "../coins/ledger";
import type { ViewerContext } from "../context";

/** The account may have closed while this request waited for the lock. */
export async function lockOwnAccount(context: ViewerContext): Promise<UserRow> {
  const user = await lockUser(context, context.viewer.id);
  if (user.closedAt) throw new Problem("unauthenticated", "This account is closed.");
  return user;
}
