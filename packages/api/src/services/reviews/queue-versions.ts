import { places } from "@dish/api/db/schema/places";
import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import type { ViewerContext } from "@dish/api/services/core/context";
import { enqueue } from "@dish/api/services/queue/enqueue";
import { and, eq, type SQL } from "drizzle-orm";

/** Queues the viewer's waiting versions that match, with every word that approving them would publish. */
export async function queueVersions(context: ViewerContext, where: SQL): Promise<void> {
  const waiting = await context.db
    .select({
      version: reviewVersions,
      dishName: reviews.dishName,
      place: { name: places.name, address: places.address, proposedBy: places.proposedBy },
    })
    .from(reviewVersions)
    .innerJoin(reviews, eq(reviews.id, reviewVersions.reviewId))
    .innerJoin(places, eq(places.id, reviews.placeId))
    .where(and(where, eq(reviewVersions.status, "pending")));
  for (const { version, dishName, place } of waiting) {
    const proposal = place.proposedBy ? [place.name, place.address] : [];
    await enqueue(context, {
      kind: "review",
      targetId: version.id,
      text: [dishName, ...proposal, version.text].join("\n"),
      mediaId: version.mediaId ?? undefined,
    });
  }
}
