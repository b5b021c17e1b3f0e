import { queueEntries, reports } from "@dish/api/db/schema/moderation";
import { notifications } from "@dish/api/db/schema/notifications";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { inTransaction } from "@dish/api/services/core/transaction";
import { addMs, DAY_MS, HOUR_MS } from "@dish/domain/time/durations";
import { and, eq, isNull, sql } from "drizzle-orm";
import { entryWaitsFor, reportWaitsFor } from "./waiting";

/** How long a moderator who has read the last notice, or has not, is left in peace. */
const QUIET_MS = { read: HOUR_MS, unread: DAY_MS };
const repeatKey = "office";

async function hasWork({ db }: Context, moderatorId: string): Promise<boolean> {
  const found = await db
    .select({ id: queueEntries.id })
    .from(queueEntries)
    .where(entryWaitsFor(moderatorId))
    .unionAll(db.select({ id: reports.id }).from(reports).where(reportWaitsFor(moderatorId)))
    .limit(1);
  return found.length > 0;
}

async function wasToldLately({ db, now }: Context, userId: string): Promise<boolean> {
  const [last] = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.repeatKey, repeatKey)));
  return last !== undefined && addMs(last.createdAt, QUIET_MS[last.read ? "read" : "unread"]) > now;
}

/** Each moderator has one notice, however much waits. */
export async function remindModerators(context: Context): Promise<void> {
  const moderators = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(sql`${users.moderator}`, isNull(users.suspendedAt)));
  for (const { id: userId } of moderators) {
    if ((await wasToldLately(context, userId)) || !(await hasWork(context, userId))) continue;
    await inTransaction(context, (transaction) =>
      notify(transaction, { userId, repeatKey, event: { type: "office.waiting" } }),
    );
  }
}
