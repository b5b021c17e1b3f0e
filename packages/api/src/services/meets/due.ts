import { meets } from "@dish/api/db/schema/meets";
import type { Context } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { and, eq, type SQL } from "drizzle-orm";
import { lockMeets, type MeetRow } from "./lock";

/** One transaction a meet. `due` is checked again under its lock, so two servers act once. */
export async function forEachDue(
  context: Context,
  due: SQL | undefined,
  act: (context: Context, meet: MeetRow) => Promise<void>,
): Promise<void> {
  const found = await context.db
    .select({ id: meets.id })
    .from(meets)
    .where(due)
    .orderBy(meets.startsAt);
  for (const { id } of found) {
    await inTransaction(context, async (inside) => {
      const [meet] = await lockMeets(inside, and(eq(meets.id, id), due));
      if (meet) await act(inside, meet);
    }).catch((err: unknown) =>
      context.platform.logger.error({ err }, `sweeping meet ${id} failed`),
    );
  }
}
