import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { places } from "@dish/api/db/schema/places";
import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { photoUrlOf } from "@dish/api/services/core/photo-addresses";
import { currencyAt } from "@dish/api/services/places/country";
import { authorOnCard, dishOnCard, placeOnCard } from "@dish/api/services/queue/cards";
import type { ReportedTarget } from "@dish/api/services/queue/handlers";
import { likeness } from "@dish/domain/search/likeness";
import { and, eq, gt, inArray, ne } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { ReviewRecord } from "./versions";

const MOST_SIMILAR = 3;

const corrected = alias(reviewVersions, "corrected");
const copy = alias(media, "copy");

/** For each review of a new dish, the listed ones that its name may mean. */
async function similarDishes({ db }: Context, unlisted: ReviewRecord[]) {
  const placeIds = unlisted.map(({ placeId }) => placeId);
  const menus = placeIds.length
    ? await db
        .select({ id: dishes.id, name: dishes.name, key: dishes.nameKey, placeId: dishes.placeId })
        .from(dishes)
        .where(and(inArray(dishes.placeId, placeIds), gt(dishes.reviewCount, 0)))
    : [];
  return ({ placeId, nameKey }: ReviewRecord) =>
    menus
      .filter((dish) => dish.placeId === placeId)
      .map((dish) => ({ ...dish, score: likeness(nameKey, dish.key) }))
      .filter(({ score }) => score > 0)
      .sort((one, other) => other.score - one.score)
      .slice(0, MOST_SIMILAR)
      .map(({ id, name }) => ({ id, name }));
}

/** Where each of these photos' owners first used the same picture, by the photo's id. */
async function earlierUses(context: Context, mediaIds: string[]) {
  const uses = await context.db
    .selectDistinctOn([media.id], {
      mediaId: media.id,
      photo: { key: copy.key, access: copy.access },
      dishName: reviews.dishName,
    })
    .from(media)
    .innerJoin(copy, and(eq(copy.ownerId, media.ownerId), eq(copy.pictureId, media.pictureId)))
    .leftJoin(reviewVersions, eq(reviewVersions.mediaId, copy.id))
    .leftJoin(reviews, eq(reviews.id, reviewVersions.reviewId))
    .where(
      and(
        inArray(media.id, mediaIds),
        ne(copy.id, media.id),
        inArray(copy.access, ["private", "public"]),
      ),
    )
    .orderBy(media.id, reviewVersions.seq);
  return new Map(
    uses.map(({ mediaId, photo, dishName }) => [
      mediaId,
      { photoUrl: photoUrlOf(context, photo, "medium"), dishName },
    ]),
  );
}

/** By the id of the version, as the queue names it, or of the review that it leads, as reports do. */
export async function reviewCards(
  context: Context,
  by: "version" | "review",
  ids: string[],
): Promise<Map<string, ReportedTarget>> {
  const rows = await context.db
    .select({
      review: reviews,
      version: reviewVersions,
      author: authorOnCard,
      photo: { key: media.key, access: media.access },
      dish: dishOnCard,
      place: placeOnCard,
      earlierText: corrected.text,
    })
    .from(reviewVersions)
    .innerJoin(reviews, eq(reviews.id, reviewVersions.reviewId))
    .innerJoin(users, eq(users.id, reviews.authorId))
    .innerJoin(places, eq(places.id, reviews.placeId))
    .leftJoin(media, eq(media.id, reviewVersions.mediaId))
    .leftJoin(dishes, eq(dishes.id, reviews.dishId))
    .leftJoin(
      corrected,
      and(
        eq(corrected.visitId, reviewVersions.visitId),
        eq(corrected.status, "approved"),
        ne(corrected.id, reviewVersions.id),
      ),
    )
    .where(
      by === "version"
        ? inArray(reviewVersions.id, ids)
        : and(inArray(reviews.id, ids), eq(reviews.leadingVersionId, reviewVersions.id)),
    );
  const similarTo = await similarDishes(
    context,
    rows.flatMap(({ review, dish }) => (dish ? [] : review)),
  );
  const usedBefore = await earlierUses(
    context,
    rows.flatMap(({ version }) => version.mediaId ?? []),
  );
  return new Map(
    rows.map(({ review, version, author, photo, dish, place, earlierText }) => [
      by === "version" ? version.id : review.id,
      {
        author,
        text: version.text,
        photoUrl: photoUrlOf(context, photo, "medium"),
        rating: version.rating,
        eatenOn: version.eatenOn,
        price: version.price ?? undefined,
        currency: version.price === null ? undefined : currencyAt(place),
        tags: version.tags,
        dish: { id: null, name: review.dishName, cuisine: review.cuisine, ...dish, isNew: !dish },
        similarDishes: dish ? undefined : similarTo(review),
        place,
        earlierText: earlierText ?? undefined,
        earlierPicture: usedBefore.get(version.mediaId ?? ""),
      },
    ]),
  );
}
