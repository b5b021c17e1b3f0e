import { offsetOf, offsetPageOf, PAGE_LIMIT } from "@dish/api/db/paging";
import { queueEntries } from "@dish/api/db/schema/moderation";
import { users } from "@dish/api/db/schema/users";
import { withNamesakes } from "@dish/api/services/catalogue/namesakes";
import type { ViewerContext } from "@dish/api/services/core/context";
import { authorOnCard, loadCards } from "@dish/api/services/queue/cards";
import type { List } from "@dish/domain/http/fields";
import type { QueueEntry } from "@dish/domain/moderation/endpoints";
import type { ContentKind } from "@dish/domain/moderation/kinds";
import { and, eq } from "drizzle-orm";
import { contentHandlers } from "./registry";
import { entryWaitsFor } from "./waiting";

export async function listQueue(
  context: ViewerContext,
  { kind, cursor }: { kind?: ContentKind; cursor?: string },
): Promise<List<QueueEntry>> {
  const rows = await context.db
    .select({
      id: queueEntries.id,
      kind: queueEntries.kind,
      targetId: queueEntries.targetId,
      flags: queueEntries.flags,
      createdAt: queueEntries.createdAt,
      author: authorOnCard,
    })
    .from(queueEntries)
    .innerJoin(users, eq(users.id, queueEntries.authorId))
    .where(and(entryWaitsFor(context.viewer.id), kind && eq(queueEntries.kind, kind)))
    .orderBy(queueEntries.dueAt, queueEntries.seq)
    .limit(PAGE_LIMIT)
    .offset(offsetOf(cursor));
  const { items, nextCursor } = offsetPageOf(rows, cursor);
  const cardOf = await loadCards(items, (kind, ids) => contentHandlers[kind].cards(context, ids));
  const entries = items.flatMap((entry) => {
    const card = cardOf(entry.kind, entry.targetId);
    return card ? { ...card, ...entry, createdAt: entry.createdAt.toISOString() } : [];
  });
  return {
    items: await Promise.all(entries.map((entry) => withNamesakes(context, entry))),
    nextCursor,
  };
}
