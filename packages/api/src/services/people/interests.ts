import { notifications } from "@dish/api/db/schema/notifications";
import { interests } from "@dish/api/db/schema/people";
import { fieldProblem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { type Notice, notify, nudge } from "@dish/api/services/core/notify";
import type { UserRow } from "@dish/api/services/core/users";
import { and, eq, sql } from "drizzle-orm";
import { lockVisiblePair } from "./lock-pair";
import { eitherWay } from "./ties";

function markFrom(fromId: string, toId: string) {
  return and(eq(interests.fromId, fromId), eq(interests.toId, toId));
}

function interestOf(id: string) {
  return { aboutUserId: id, repeatKey: `interest:${id}` };
}

function mutualNotice(to: UserRow, about: UserRow): Notice {
  return {
    userId: to.id,
    ...interestOf(about.id),
    event: { type: "interest.mutual", userId: about.id, displayName: about.displayName },
  };
}

export async function markInterest(
  context: ViewerContext,
  toId: string,
): Promise<{ fromId: string; toId: string; mutual: boolean }> {
  const { db, now, viewer } = context;
  if (toId === viewer.id) throw fieldProblem("toId", "You cannot mark interest in yourself.");
  const { self, other } = await lockVisiblePair(context, toId);
  const [isNew] = await db
    .insert(interests)
    .values({ fromId: viewer.id, toId, createdAt: now })
    .onConflictDoNothing()
    .returning();
  const mutual = (await db.$count(interests, markFrom(toId, viewer.id))) > 0;
  if (isNew && mutual) await notify(context, mutualNotice(self, other), mutualNotice(other, self));
  return { fromId: viewer.id, toId, mutual };
}

export async function withdrawInterest(context: ViewerContext, toId: string): Promise<void> {
  const { db, viewer } = context;
  await lockVisiblePair(context, toId);
  await db.delete(interests).where(markFrom(viewer.id, toId));
  const outdated = await db
    .delete(notifications)
    .where(
      and(
        eitherWay([notifications.userId, notifications.aboutUserId], viewer.id, toId),
        sql`${notifications.event} ->> 'type' = 'interest.mutual'`,
      ),
    )
    .returning({ id: notifications.id });
  if (outdated.length > 0) await nudge(context, [toId], { type: "refresh" }, interestOf(viewer.id));
}
