import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { moderationLog } from "@dish/api/db/schema/moderation";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import { authorOnCard } from "@dish/api/services/queue/cards";
import type { List } from "@dish/domain/http/fields";
import type { LogEntry } from "@dish/domain/moderation/endpoints";
import { and, desc, eq, isNull } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

const concerned = alias(users, "concerned");

export async function listModerationLog(
  { db }: ViewerContext,
  cursor: string | undefined,
): Promise<List<LogEntry>> {
  const rows = await db
    .select({
      seq: moderationLog.seq,
      entry: moderationLog,
      moderator: authorOnCard,
      person: { id: concerned.id, displayName: concerned.displayName },
    })
    .from(moderationLog)
    .innerJoin(users, eq(users.id, moderationLog.moderatorId))
    .leftJoin(concerned, and(eq(concerned.id, moderationLog.personId), isNull(concerned.closedAt)))
    .where(beforeCursor(moderationLog.seq, cursor))
    .orderBy(desc(moderationLog.seq))
    .limit(PAGE_LIMIT);
  return pageOf(rows, ({ entry: { seq, moderatorId, personId, ...entry }, moderator, person }) => ({
    ...entry,
    moderator,
    person,
    createdAt: entry.createdAt.toISOString(),
  }));
}
