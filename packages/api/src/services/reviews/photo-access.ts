import { media } from "@dish/api/db/schema/media";
import { reviews } from "@dish/api/db/schema/reviews";
import { fieldProblem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { discardMedia } from "@dish/api/services/media/attach";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, inArray, ne } from "drizzle-orm";

const KEPT_FOR_MENDING_MS = 30 * DAY_MS;

const ACCESS_BY_STATUS = [
  ["approved", "public"],
  ["pending", "private"],
  ["rejected", "withheld"],
] as const;

/** An edit can share its photo with the approved version, so access follows the best of them. */
export async function settlePhotoAccess(
  context: Context,
  ...mediaIds: (string | null)[]
): Promise<void> {
  const { db, now } = context;
  const ids = mediaIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  const uses = await db
    .select({ mediaId: reviews.mediaId, status: reviews.status })
    .from(reviews)
    .where(inArray(reviews.mediaId, ids));
  const unsettled = new Set(ids);
  for (const [status, access] of ACCESS_BY_STATUS) {
    const photos = [...unsettled].filter((id) =>
      uses.some((use) => use.mediaId === id && use.status === status),
    );
    if (photos.length === 0) continue;
    const expiresAt = access === "withheld" ? addMs(now, KEPT_FOR_MENDING_MS) : null;
    await db.update(media).set({ access, expiresAt }).where(inArray(media.id, photos));
    for (const id of photos) unsettled.delete(id);
  }
  await discardMedia(context, ...unsettled);
}

/**
 * For a version that takes over an earlier one's photo. An edit shares it with the published review,
 * so moving that edit to another dish would use one upload twice.
 */
export async function requireKeepablePhoto(
  { db }: Context,
  mediaId: string | null,
  dishId: string | null,
): Promise<string> {
  const [kept] = mediaId
    ? await db
        .select({ id: media.id, publishedFor: reviews.dishId })
        .from(media)
        .leftJoin(reviews, and(eq(reviews.mediaId, media.id), reviewIsApproved))
        .where(and(eq(media.id, mediaId), ne(media.access, "discarded")))
        .for("no key update", { of: media })
    : [];
  if (!kept) throw fieldProblem("mediaId", "The earlier photo is gone. Add one.", "media_expired");
  if (kept.publishedFor && kept.publishedFor !== dishId) {
    throw fieldProblem(
      "mediaId",
      "The earlier photo shows another dish. Add one.",
      "media_expired",
    );
  }
  return kept.id;
}
