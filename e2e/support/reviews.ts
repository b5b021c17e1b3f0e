import { onlyRow } from "@dish/api/db/rows";
import { places } from "@dish/api/db/schema/places";
import type { Platform } from "@dish/api/platform/platform";
import { placeTokens } from "@dish/api/services/search/place-index";
import { type Decision, decideQueueEntry, listQueue } from "@dish/domain/moderation/endpoints";
import { createReview, getReview } from "@dish/domain/reviews/endpoints";
import type { ReviewSubmission } from "@dish/domain/reviews/submission";
import { nameKey } from "@dish/domain/text/name-key";
import type { Person } from "./people";

export const PARIS = { lat: 48.857, lng: 2.352 };

type ReviewOptions = Partial<ReviewSubmission> & { photo?: Buffer };

export function reviewsOf(platform: Platform, moderator: () => Promise<Person>) {
  /** A listed place, as an import leaves it. */
  async function place(name: string, details: Partial<typeof places.$inferInsert> = {}) {
    const row = { source: "openstreetmap", name, nameKey: nameKey(name), ...PARIS, ...details };
    return onlyRow(
      await platform.database.db
        .insert(places)
        .values({ ...row, tokens: placeTokens(row) })
        .returning(),
    );
  }

  async function decideAll(body: Decision) {
    const { call } = await moderator();
    const { items } = await call(listQueue);
    for (const { id } of items) await call(decideQueueEntry, { params: { id }, body });
    if (items.length > 0) await decideAll(body);
  }

  /** Pending. With no dish or place, it is a French dish at a place of its own in Paris. */
  async function postReview(author: Person, { photo, ...review }: ReviewOptions = {}) {
    const isPlaced = review.dishId ?? review.placeId ?? review.place;
    const placeId = isPlaced ? undefined : (await place("Chez Test")).id;
    const dish = review.dishId
      ? {}
      : ({ dishName: "Soupe à l’oignon", cuisine: "french" } as const);
    const mediaId = await author.upload(photo);
    return author.call(createReview, { body: { mediaId, rating: 4, placeId, ...dish, ...review } });
  }

  /** Posted and approved, along with whatever else waits in the queue. */
  async function publishReview(author: Person, options?: ReviewOptions) {
    const { id } = await postReview(author, options);
    await decideAll({ status: "approved" });
    const review = await author.call(getReview, { params: { id } });
    return { ...review, dishId: review.dishId ?? "" };
  }

  return {
    place,
    postReview,
    publishReview,
    approveAll: () => decideAll({ status: "approved" }),
    rejectAll: (reason: string) => decideAll({ status: "rejected", reason }),
  };
}
