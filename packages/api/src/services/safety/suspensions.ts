import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import { logDecision } from "@dish/api/services/queue/log";
import type { List } from "@dish/domain/http/fields";
import type { Suspension } from "@dish/domain/people/endpoints";
import { and, desc, eq, isNotNull } from "drizzle-orm";

export async function listSuspensions(
  { db }: Context,
  cursor: string | undefined,
): Promise<List<Suspension>> {
  const rows = await db
    .select()
    .from(users)
    .where(isNotNull(users.suspendedAt))
    .orderBy(desc(users.suspendedAt), users.id)
    .limit(PAGE_LIMIT)
    .offset(offsetOf(cursor));
  const suspensions = rows.flatMap(({ id, displayName, suspensionReason: reason, suspendedAt }) =>
    reason && suspendedAt
      ? { id, displayName, reason, suspendedAt: suspendedAt.toISOString() }
      : [],
  );
  return offsetPageOf(suspensions, cursor);
}

export async function liftSuspension(
  context: ViewerContext,
  userId: string,
  reason: string,
): Promise<void> {
  const [lifted] = await context.db
    .update(users)
    .set({ suspensionReason: null, suspendedAt: null })
    .where(and(eq(users.id, userId), isNotNull(users.suspensionReason)))
    .returning({ id: users.id });
  orNotFound(lifted, "suspended account");
  await logDecision(context, {
    action: "reinstate",
    targetType: "user",
    targetId: userId,
    personId: userId,
    reason,
  });
  await notify(context, { userId, event: { type: "account.reinstated" } });
}
