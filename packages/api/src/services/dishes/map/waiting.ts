import { listings } from "@dish/api/db/schema/discovery";
import { media } from "@dish/api/db/schema/media";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import type { ViewerContext } from "@dish/api/services/core/context";
import { photoUrlOf } from "@dish/api/services/core/photo-addresses";
import type { WaitingPin } from "@dish/domain/dishes/surroundings";
import type { List } from "@dish/domain/http/fields";
import { and, desc, eq, isNull, sql } from "drizzle-orm";

const MOST_WAITING = 100;

export async function listWaitingPins(context: ViewerContext): Promise<List<WaitingPin>> {
  const rows = await context.db
    .select({
      reviewId: reviews.id,
      dishName: reviews.dishName,
      placeId: places.id,
      placeName: places.name,
      lat: places.lat,
      lng: places.lng,
      photo: { key: media.key, access: media.access, thumbhash: media.thumbhash },
    })
    .from(reviews)
    .innerJoin(places, eq(places.id, reviews.placeId))
    .leftJoin(media, eq(media.id, reviews.mediaId))
    .leftJoin(listings, eq(listings.dishId, reviews.dishId))
    .where(
      and(
        eq(reviews.authorId, context.viewer.id),
        sql`${reviews.status} = 'pending'`,
        isNull(listings.dishId),
        isNull(places.closedAt),
      ),
    )
    .orderBy(desc(reviews.seq))
    .limit(MOST_WAITING);
  const items = rows.map(({ photo, ...pin }) => ({
    ...pin,
    photoUrl: photoUrlOf(context, photo, "small"),
    thumbhash: photo?.thumbhash ?? null,
  }));
  return { items };
}
