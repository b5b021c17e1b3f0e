import type { List } from "@dish/domain/http/fields";
import type { Review } from "@dish/domain/reviews/review";
import { and, eq, gt, isNull, lt, lte, or, sql } from "drizzle-orm";
import { PAGE_LIMIT, pageOf } from "../../db/paging";
import { oncePerDatabase } from "../../db/prepared";
import { reviews } from "../../db/schema/reviews";
import type { ViewerContext } from "../context";
import { currentDishId, requireDish } from "../dishes/identity";
import { reviewPublishedTo } from "../visibility";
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

export async function reviewsOfDish(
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
