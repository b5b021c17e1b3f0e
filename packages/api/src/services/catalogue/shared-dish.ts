import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { publicPhotoUrl } from "@dish/api/services/core/photo-addresses";
import { keyedHashOf } from "@dish/api/services/core/secrets";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { currentDishId } from "@dish/api/services/dishes/identity";
import { pick } from "@dish/api/services/places/facts";
import type { SharedDish } from "@dish/domain/places/shared-dish";
import { and, eq, gt, isNull, type SQL } from "drizzle-orm";

/** Photos were posted for members, so only its author is given what shows one to strangers. */
function passFor({ platform }: Context, photoKey: string): string {
  return `${photoKey}.${keyedHashOf(platform.secret, "shared-photo", photoKey).slice(0, 22)}`;
}

async function publishedPhotoKey(
  { db }: Context,
  dishId: string,
  which: SQL,
): Promise<string | undefined> {
  const [photo] = await db
    .select({ key: media.key })
    .from(reviews)
    .innerJoin(media, eq(media.id, reviews.mediaId))
    .innerJoin(users, eq(users.id, reviews.authorId))
    .where(
      and(
        eq(reviews.dishId, currentDishId(dishId)),
        reviewIsApproved,
        isNull(users.closedAt),
        which,
      ),
    );
  return photo?.key;
}

export async function getSharePhoto(
  context: ViewerContext,
  dishId: string,
): Promise<{ photo: string | null }> {
  const key = await publishedPhotoKey(context, dishId, eq(reviews.authorId, context.viewer.id));
  return { photo: key ? passFor(context, key) : null };
}

async function photoUrlFor(context: Context, dishId: string, pass: string): Promise<string | null> {
  const [named = ""] = pass.split(".");
  if (pass !== passFor(context, named)) return null;
  const key = await publishedPhotoKey(context, dishId, eq(media.key, named));
  return key ? publicPhotoUrl(context, key, "medium") : null;
}

export async function getSharedDish(
  context: Context,
  id: string,
  photoPass = "",
): Promise<SharedDish> {
  const [found] = await context.db
    .select({
      ...pick(dishes, ["id", "name", "cuisine", "ratingSum", "reviewCount", "retiredAt"]),
      ...pick(places, ["lat", "lng"]),
      placeName: places.name,
      placeAddress: places.address,
      placeSource: places.source,
    })
    .from(dishes)
    .innerJoin(places, eq(places.id, dishes.placeId))
    .where(and(eq(dishes.id, currentDishId(id)), gt(dishes.reviewCount, 0)));
  const { ratingSum, retiredAt, ...dish } = orNotFound(found, "dish");
  return {
    ...dish,
    avgRating: ratingSum / dish.reviewCount,
    retired: retiredAt !== null,
    photoUrl: await photoUrlFor(context, dish.id, photoPass),
  };
}
