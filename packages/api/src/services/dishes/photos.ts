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
import { and, desc, eq, inArray, type SQL, type SQLWrapper } from "drizzle-orm";
import { currentDishId } from "./identity";
import { latestReviewsOf } from "./latest-reviews";

function photosOf(db: Db, viewerId: UserRef, dishId: SQLWrapper, most: number, also?: SQL) {
  const latest = latestReviewsOf(dishId, and(reviewPublishedTo(viewerId), also), most);
  return db
    .select({ reviewId: reviews.id, seq: reviews.seq, key: media.key, thumbhash: media.thumbhash })
    .from(reviews)
    .innerJoin(media, eq(media.id, reviews.mediaId))
    .where(inArray(reviews.id, latest))
    .orderBy(desc(reviews.seq));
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
