import type { Db } from "@dish/api/db/database";
import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import {
  avatarOfUser,
  avatars,
  personColumns,
  presentPerson,
  readPerson,
} from "@dish/api/services/core/person";
import { photoUrlOf } from "@dish/api/services/core/photo-addresses";
import {
  reviewIsApproved,
  reviewPublishedTo,
  type ViewerRef,
} from "@dish/api/services/core/visibility";
import { currencyAt } from "@dish/api/services/places/country";
import { dayAt } from "@dish/api/services/places/local-day";
import type { List } from "@dish/domain/http/fields";
import type { Review } from "@dish/domain/reviews/review";
import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import { type OpinionField, opinionOf } from "./opinion";

export function reviewColumns(viewer: ViewerRef) {
  return {
    review: reviews,
    dish: { name: dishes.name, cuisine: dishes.cuisine },
    place: {
      name: places.name,
      lat: places.lat,
      lng: places.lng,
      address: places.address,
      proposedBy: places.proposedBy,
    },
    photo: { key: media.key, access: media.access, thumbhash: media.thumbhash },
    author: personColumns(viewer),
    authorIsShown: sql<boolean>`${users.closedAt} is null`,
  };
}

export function selectReviews(
  { db, viewer }: { db: Db; viewer: ViewerRef },
  where: SQL | undefined,
) {
  return db
    .select({ seq: reviews.seq, ...reviewColumns(viewer) })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .innerJoin(places, eq(places.id, reviews.placeId))
    .leftJoin(dishes, eq(dishes.id, reviews.dishId))
    .leftJoin(media, eq(media.id, reviews.mediaId))
    .leftJoin(avatars, avatarOfUser)
    .where(where)
    .orderBy(desc(reviews.seq));
}

type ReviewRow = Awaited<ReturnType<typeof selectReviews>>[number];

export function presentReview(context: ViewerContext, row: ReviewRow): Review {
  const { review, dish, place, photo } = row;
  const own = review.authorId === context.viewer.id;
  // A time would tell others when someone was at a place.
  const shown = (instant: Date) =>
    own ? instant.toISOString() : `${dayAt(place, instant)}T00:00:00.000Z`;
  const author = row.authorIsShown ? presentPerson(context, row.author) : null;
  return {
    id: review.id,
    dishId: review.dishId,
    dishName: dish?.name ?? review.dishName,
    cuisine: dish?.cuisine ?? review.cuisine,
    placeId: review.placeId,
    placeName: place.name,
    authorId: author?.id ?? null,
    author,
    ...(opinionOf(review) satisfies Pick<Review, OpinionField>),
    currency: review.price === null ? null : currencyAt(place),
    photoUrl: photoUrlOf(context, photo, "large"),
    thumbhash: photo?.thumbhash ?? null,
    status: review.status,
    rejectionReason: review.rejectionReason,
    boostedUntil:
      review.boostedUntil && review.boostedUntil > context.now ? shown(review.boostedUntil) : null,
    ownerReply: review.ownerReply,
    createdAt: shown(review.createdAt),
    publishedOn: dayAt(place, review.revisitedAt ?? review.createdAt),
    editedOn: review.editedOn,
  };
}

/** Newest first. `where` must include a condition of `visibility.ts`, unless the reviews are one's own. */
export async function reviewsPage(
  context: ViewerContext,
  where: SQL | undefined,
  cursor: string | undefined,
): Promise<List<Review>> {
  const rows = await selectReviews(context, and(where, beforeCursor(reviews.seq, cursor))).limit(
    PAGE_LIMIT,
  );
  return pageOf(rows, (row) => presentReview(context, row));
}

export async function findPublishedReview(
  context: ViewerContext,
  id: string,
): Promise<Review | undefined> {
  const [row] = await selectReviews(
    context,
    and(eq(reviews.id, id), reviewPublishedTo(context.viewer.id)),
  );
  return row && presentReview(context, row);
}

export async function listPersonReviews(
  context: ViewerContext,
  personId: string,
  cursor: string | undefined,
): Promise<List<Review>> {
  await readPerson(context, personId);
  return reviewsPage(context, and(eq(reviews.authorId, personId), reviewIsApproved), cursor);
}
