import type { List } from "@dish/domain/http/fields";
import type { LogEntry } from "@dish/domain/moderation/endpoints";
import { and, desc, eq, isNull } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { beforeCursor, PAGE_LIMIT, pageOf } from "../../db/paging";
import { moderationLog } from "../../db/schema/moderation";
import { users } from "../../db/schema/users";
import type { ViewerContext } from "../context";
import { authorOnCard } from "./cards";

type LoggedDecision = Omit<typeof moderationLog.$inferInsert, "moderatorId" | "createdAt">;

/** A log entry's `subject`, for a dish. */
export function dishAtPlace(dishName: string, placeName: string): string {
  return `${dishName}, ${placeName}`;
}

export async function logDecision(
  { db, now, viewer }: ViewerContext,
  decision: LoggedDecision,
): Promise<void> {
  await db.insert(moderationLog).values({ ...decision, moderatorId: viewer.id, createdAt: now });
}

const concerned = alias(users, "concerned");

export async function logPage(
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
