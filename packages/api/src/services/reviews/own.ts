import type { Db } from "@dish/api/db/database";
import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { onlyRow } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { places } from "@dish/api/db/schema/places";
import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { avatarOfUser, avatars } from "@dish/api/services/core/person";
import type { ViewerRef } from "@dish/api/services/core/visibility";
import type { List } from "@dish/domain/http/fields";
import type { Review } from "@dish/domain/reviews/review";
import { and, desc, eq, or, type SQL } from "drizzle-orm";
import { findPublishedReview, presentReview, reviewColumns } from "./read";
import { findVisit, isPublic, versionIsUnpublished } from "./versions";

/** The viewer's own versions. */
export function selectVersions(
  { db, viewer }: { db: Db; viewer: ViewerRef },
  where: SQL | undefined,
) {
  return db
    .select({ seq: reviewVersions.seq, version: reviewVersions, ...reviewColumns(viewer) })
    .from(reviewVersions)
    .innerJoin(reviews, eq(reviews.id, reviewVersions.reviewId))
    .innerJoin(users, eq(users.id, reviews.authorId))
    .innerJoin(places, eq(places.id, reviews.placeId))
    .leftJoin(dishes, eq(dishes.id, reviews.dishId))
    .leftJoin(media, eq(media.id, reviewVersions.mediaId))
    .leftJoin(avatars, avatarOfUser)
    .where(and(eq(reviewVersions.authorId, viewer.id), where));
}

export type VersionRow = Awaited<ReturnType<typeof selectVersions>>[number];

export function presentVersion(context: ViewerContext, row: VersionRow): Review {
  if (isPublic(row)) return presentReview(context, row);
  const { version, review } = row;
  // A first version has its review's id, which stands for the public visit once there is one.
  const isTaken = version.id === review.id && review.status === "approved";
  const id = isTaken || version.status === "approved" ? version.visitId : version.id;
  const publicOnly = { boostedUntil: null, ownerReply: null, revisitedAt: null };
  return presentReview(context, { ...row, review: { ...review, ...version, ...publicOnly, id } });
}

export async function readVersion(context: ViewerContext, id: string): Promise<Review> {
  return presentVersion(context, onlyRow(await selectVersions(context, eq(reviewVersions.id, id))));
}

export async function getReview(context: ViewerContext, id: string): Promise<Review> {
  const published = await findPublishedReview(context, id);
  if (published) return published;
  const { named } = orNotFound(await findVisit(context, id), "review");
  return readVersion(context, named.version.id);
}

/** Earlier visits are left to the diary. */
export async function listOwnReviews(
  context: ViewerContext,
  cursor: string | undefined,
): Promise<List<Review>> {
  const current = or(versionIsUnpublished, eq(reviews.leadingVersionId, reviewVersions.id));
  const rows = await selectVersions(context, and(current, beforeCursor(reviewVersions.seq, cursor)))
    .orderBy(desc(reviewVersions.seq))
    .limit(PAGE_LIMIT);
  return pageOf(rows, (row) => presentVersion(context, row));
}

export async function exportReviews(context: ViewerContext): Promise<Review[]> {
  const rows = await selectVersions(context, undefined).orderBy(desc(reviewVersions.seq));
  return rows.map((row) => presentVersion(context, row));
}
