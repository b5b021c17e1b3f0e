import type { EndpointResponse } from "@dish/domain/http/endpoint";
import type { listModerationLog } from "@dish/domain/moderation/endpoints";
import { desc, eq } from "drizzle-orm";
import { beforeCursor, PAGE_LIMIT, pageOf } from "../../db/paging";
import { moderationLog } from "../../db/schema/moderation";
import { users } from "../../db/schema/users";
import type { ViewerContext } from "../context";

export async function logDecision(
  { db, now, viewer }: ViewerContext,
  decision: { action: string; targetType: string; targetId: string; reason?: string },
): Promise<void> {
  await db.insert(moderationLog).values({ ...decision, moderatorId: viewer.id, createdAt: now });
}

export async function logPage(
  { db }: ViewerContext,
  cursor: string | undefined,
): Promise<EndpointResponse<typeof listModerationLog>> {
  const rows = await db
    .select({ seq: moderationLog.seq, entry: moderationLog, displayName: users.displayName })
    .from(moderationLog)
    .innerJoin(users, eq(users.id, moderationLog.moderatorId))
    .where(beforeCursor(moderationLog.seq, cursor))
    .orderBy(desc(moderationLog.seq))
    .limit(PAGE_LIMIT);
  return pageOf(rows, ({ entry: { seq, moderatorId, createdAt, ...decision }, displayName }) => ({
    ...decision,
    moderator: { id: moderatorId, displayName },
    createdAt: createdAt.toISOString(),
  }));
}
