import { PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { prepared } from "@dish/api/db/prepared";
import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import type { ViewerContext } from "@dish/api/services/core/context";
import { reviewPublishedTo } from "@dish/api/services/core/visibility";
import { currentDishId, requireDish } from "@dish/api/services/dishes/identity";
import { latestReviewsOf } from "@dish/api/services/dishes/latest-reviews";
import type { List } from "@dish/domain/http/fields";
import type { Review } from "@dish/domain/reviews/review";
import { and, desc, eq, gt, inArray, isNull, lt, lte, or, sql } from "drizzle-orm";
import { presentVersion, selectVersions } from "./own";
import { presentReview, selectReviews } from "./read";
import { versionIsUnpublished } from "./versions";

const given = sql.placeholder;
const viewer = { id: given("id"), premium: given("premium") };

const dishId = currentDishId(given("dishId"));
const published = reviewPublishedTo(viewer.id);
const unboosted = or(isNull(reviews.boostedUntil), lte(reviews.boostedUntil, given("now")));

const readWaiting = prepared("own_waiting_reviews", (db) =>
  selectVersions(
    { db, viewer },
    and(versionIsUnpublished, eq(reviewVersions.status, "pending"), eq(reviews.dishId, dishId)),
  ).orderBy(desc(reviewVersions.seq)),
);

const readBoosted = prepared("boosted_reviews", (db) =>
  selectReviews(
    { db, viewer },
    and(eq(reviews.dishId, dishId), published, gt(reviews.boostedUntil, given("now"))),
  ),
);

const readPage = prepared("dish_reviews", (db) => {
  const older = and(published, unboosted, lt(reviews.seq, given("before")));
  const page = latestReviewsOf(dishId, older, PAGE_LIMIT);
  return selectReviews({ db, viewer }, inArray(reviews.id, page));
});

export async function listDishReviews(
  context: ViewerContext,
  id: string,
  cursor: string | undefined,
): Promise<List<Review>> {
  const { db, now } = context;
  const values = { ...context.viewer, dishId: id, now: now.toISOString() };
  const [waiting, boosted, rows] = await Promise.all([
    cursor ? [] : readWaiting(db, values),
    cursor ? [] : readBoosted(db, values),
    readPage(db, { ...values, before: Number(cursor ?? Number.MAX_SAFE_INTEGER) }),
  ]);
  if (rows.length === 0) await requireDish(context, id);
  // Boosts are of one length, so the latest ends last.
  boosted.sort((one, other) => Number(other.review.boostedUntil) - Number(one.review.boostedUntil));
  const page = pageOf(rows, (row) => presentReview(context, row));
  return {
    ...page,
    items: [
      ...waiting.map((row) => presentVersion(context, row)),
      ...boosted.map((row) => presentReview(context, row)),
      ...page.items,
    ],
  };
}
