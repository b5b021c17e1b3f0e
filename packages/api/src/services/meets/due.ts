import { meets } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { and, eq, type SQL } from "drizzle-orm";
import { lockMeets, lockPeopleOf, type MeetRow } from "./lock";

const MEETS_PER_PASS = 20;

/**
 * One bounded pass, with one transaction a meet, after which `act` must have left it no longer due.
 * That is checked again under its lock, so two servers act once. Returns whether more may be due.
 */
export async function forEachDue(
  context: Context,
  due: SQL | undefined,
  act: (context: Context, meet: MeetRow) => Promise<void>,
): Promise<boolean> {
  const found = await context.db
    .select({ id: meets.id })
    .from(meets)
    .where(due)
    .orderBy(meets.startsAt)
    .limit(MEETS_PER_PASS);
  let failures = 0;
  for (const { id } of found) {
    await inTransaction(context, async (inside) => {
      await lockPeopleOf(inside, id);
      const [meet] = await lockMeets(inside, and(eq(meets.id, id), due));
      if (meet) await act(inside, meet);
    }).catch((err: unknown) => {
      failures++;
      context.platform.logger.error({ err }, `sweeping meet ${id} failed`);
    });
  }
  return found.length === MEETS_PER_PASS && failures < found.length;
}
