import { PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { oncePerDatabase } from "@dish/api/db/prepared";
import { reviews } from "@dish/api/db/schema/reviews";
import type { ViewerContext } from "@dish/api/services/core/context";
import { reviewPublishedTo } from "@dish/api/services/core/visibility";
import { currentDishId, requireDish } from "@dish/api/services/dishes/identity";
import type { List } from "@dish/domain/http/fields";
import type { Review } from "@dish/domain/reviews/review";
import { and, eq, gt, isNull, lt, lte, or, sql } from "drizzle-orm";
import { presentReview, selectReviews } from "./read";

const given = sql.placeholder;
const viewer = { id: given("id"), premium: given("premium") };

const ofDish = eq(reviews.dishId, currentDishId(given("dishId")));
const published = reviewPublishedTo(viewer.id);
const ownWaiting = and(eq(reviews.authorId, viewer.id), eq(reviews.status, "pending"));
const boosted = and(published, gt(reviews.boostedUntil, given("now")));
const unboosted = or(isNull(reviews.boostedUntil), lte(reviews.boostedUntil, given("now")));

const readPinned = oncePerDatabase((db) =>
  selectReviews({ db, viewer }, and(ofDish, or(ownWaiting, boosted))).prepare("pinned_reviews"),
);

const readPage = oncePerDatabase((db) =>
  selectReviews({ db, viewer }, and(ofDish, published, unboosted, lt(reviews.seq, given("before"))))
    .limit(PAGE_LIMIT)
    .prepare("dish_reviews"),
);

export async function listDishReviews(
  context: ViewerContext,
  dishId: string,
  cursor: string | undefined,
): Promise<List<Review>> {
  const { db, now } = context;
  const values = { ...context.viewer, dishId, now: now.toISOString() };
  const [pinned, rows] = await Promise.all([
    cursor ? [] : readPinned(db).execute(values),
    readPage(db).execute({ ...values, before: Number(cursor ?? Number.MAX_SAFE_INTEGER) }),
  ]);
  if (rows.length === 0) await requireDish(context, dishId);
  const page = pageOf(rows, (row) => presentReview(context, row));
  return { ...page, items: [...pinned.map((row) => presentReview(context, row)), ...page.items] };
}
