import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { coinTransactions } from "@dish/api/db/schema/coins";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import { personVisibleTo } from "@dish/api/services/core/visibility";
import type { CoinKind, CoinTransaction } from "@dish/domain/coins/ledger";
import { idSchema, type List } from "@dish/domain/http/fields";
import { and, desc, eq, inArray } from "drizzle-orm";

type Entry = typeof coinTransactions.$inferSelect;

function idsIn(entries: Entry[], ...kinds: CoinKind[]): string[] {
  return entries.flatMap(({ kind, refId }) =>
    kinds.includes(kind) ? (idSchema.safeParse(refId).data ?? []) : [],
  );
}

async function subjectsOf({ db, viewer }: ViewerContext, entries: Entry[]) {
  const personIds = idsIn(entries, "unlock", "invite", "refund");
  const named = await db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(and(inArray(users.id, personIds), personVisibleTo(viewer.id)))
    .unionAll(
      db
        .select({ id: reviews.id, name: reviews.dishName })
        .from(reviews)
        .where(inArray(reviews.id, idsIn(entries, "boost"))),
    );
  return new Map<string | null, string>(named.map(({ id, name }) => [id, name]));
}

export async function listCoinTransactions(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<CoinTransaction>> {
  const { userId, seq } = coinTransactions;
  const entries = await context.db
    .select()
    .from(coinTransactions)
    .where(and(eq(userId, context.viewer.id), beforeCursor(seq, cursor)))
    .orderBy(desc(seq))
    .limit(PAGE_LIMIT);
  const subjects = await subjectsOf(context, entries);
  return pageOf(entries, ({ seq: _seq, reference: _reference, createdAt, ...entry }) => ({
    ...entry,
    subject: subjects.get(entry.refId) ?? null,
    createdAt: createdAt.toISOString(),
  }));
}
