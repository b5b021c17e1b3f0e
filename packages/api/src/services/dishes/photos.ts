import type { Db } from "@dish/api/db/database";
import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { media } from "@dish/api/db/schema/media";
import { reviews } from "@dish/api/db/schema/reviews";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { publicPhotoUrl } from "@dish/api/services/core/photo-addresses";
import { reviewPublishedTo, type UserRef } from "@dish/api/services/core/visibility";
import type { DishPhoto } from "@dish/domain/dishes/dish";
import type { List } from "@dish/domain/http/fields";
import type { PhotoSize } from "@dish/domain/media/photos";
import { and, eq, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { currentDishId } from "./identity";
import { latestReviewsOf } from "./latest-reviews";

function photosOf(db: Db, viewerId: UserRef, dishId: SQLWrapper, most: number, also?: SQL) {
  const shown = and(reviewPublishedTo(viewerId), also);
  const latest = latestReviewsOf(dishId, shown, most, sql`id, seq, media_id`);
  return db
    .select({
      reviewId: sql<string>`latest.id`.as("review_id"),
      seq: sql<number>`latest.seq`.as("seq"),
      key: media.key,
      thumbhash: media.thumbhash,
    })
    .from(sql`${latest} as latest`)
    .innerJoin(media, eq(media.id, sql`latest.media_id`))
    .orderBy(sql`latest.seq desc`);
}

/** The newest photo of a dish that this viewer may see, for `leftJoinLateral`. */
export function coverPhoto(db: Db, viewerId: UserRef, dishId: SQLWrapper) {
  return photosOf(db, viewerId, dishId, 1).as("cover");
}

export function presentPhoto(
  context: Context,
  photo: { key: string; thumbhash: string } | null,
  size: PhotoSize,
): Pick<DishPhoto, "photoUrl" | "thumbhash"> {
  return {
    photoUrl: photo && publicPhotoUrl(context, photo.key, size),
    thumbhash: photo?.thumbhash ?? null,
  };
}

export async function listDishPhotos(
  context: ViewerContext,
  dishId: string,
  cursor: string | undefined,
): Promise<List<DishPhoto>> {
  const older = beforeCursor(reviews.seq, cursor);
  const photos = photosOf(context.db, context.viewer.id, currentDishId(dishId), PAGE_LIMIT, older);
  return pageOf(await photos, (photo) => ({
    reviewId: photo.reviewId,
    ...presentPhoto(context, photo, "medium"),
  }));
}
