import { beforeCursor, PAGE_LIMIT } from "@dish/api/db/paging";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import { personVisibleTo, reviewIsApproved } from "@dish/api/services/core/visibility";
import { reviewsPage } from "@dish/api/services/reviews/read";
import type { List } from "@dish/domain/http/fields";
import type { Review } from "@dish/domain/reviews/review";
import { and, desc, eq, inArray, sql } from "drizzle-orm";
import { friendIdsOf } from "./ties";

/** Reads one page of each friend's, however many they have written. */
export async function listFriendsMeals(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Review>> {
  const { db, viewer } = context;
  const latest = db
    .select({ id: reviews.id, seq: reviews.seq })
    .from(reviews)
    .where(and(eq(reviews.authorId, users.id), reviewIsApproved, beforeCursor(reviews.seq, cursor)))
    .orderBy(desc(reviews.seq))
    .limit(PAGE_LIMIT)
    .as("latest");
  const page = await db
    .select({ id: latest.id })
    .from(users)
    .crossJoinLateral(latest)
    .where(and(sql`${users.id} = any(array${friendIdsOf(viewer.id)})`, personVisibleTo(viewer.id)))
    .orderBy(desc(latest.seq))
    .limit(PAGE_LIMIT);
  const ids = page.map(({ id }) => id);
  return reviewsPage(context, inArray(reviews.id, ids), undefined);
}
