import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { waitingFrom } from "@dish/api/services/achievements/review-facts";
import type { ViewerContext } from "@dish/api/services/core/context";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { currentDishId } from "@dish/api/services/dishes/identity";
import { and, eq } from "drizzle-orm";
import { dealtFor } from "./deal";
import { ownMonthAt } from "./month";
import { takeStep } from "./steps";

/** Call it before a dish leaves Want to try: people strike one off once rated, without waiting for approval. */
export async function noteDishAsTried(context: ViewerContext, dishId: string): Promise<void> {
  const userId = context.viewer.id;
  const [review] = await context.db
    .select({ id: reviews.id, writtenAt: reviews.createdAt, lat: places.lat, lng: places.lng })
    .from(reviews)
    .innerJoin(places, eq(places.id, reviews.placeId))
    .where(and(waitingFrom(userId), eq(reviews.dishId, currentDishId(dishId))));
  if (!review) return;
  const { month } = ownMonthAt(await lockOwnAccount(context), review, review.writtenAt);
  const dealt = await dealtFor(context, { userId, month });
  const challenge = dealt.find(({ code }) => code === "want-to-try");
  if (challenge) await takeStep(context, challenge, review.id);
}
