import { media } from "@dish/api/db/schema/media";
import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import { fieldProblem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { discardMedia } from "@dish/api/services/media/attach";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, inArray, ne } from "drizzle-orm";

const KEPT_FOR_MENDING_MS = 30 * DAY_MS;

/** A correction can share its photo with the approved version, so access follows the best of them. */
export async function settlePhotoAccess(
  context: Context,
  ...mediaIds: (string | null)[]
): Promise<void> {
  const { db, now } = context;
  const ids = mediaIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  const published = await db
    .select({ mediaId: reviews.mediaId })
    .from(reviews)
    .where(and(inArray(reviews.mediaId, ids), reviewIsApproved));
  const versions = await db
    .select({ mediaId: reviewVersions.mediaId, status: reviewVersions.status })
    .from(reviewVersions)
    .where(inArray(reviewVersions.mediaId, ids));
  const bestFirst = [
    ["public", published],
    ["private", versions.filter(({ status }) => status !== "rejected")],
    ["withheld", versions],
  ] as const;
  const unsettled = new Set(ids);
  for (const [access, uses] of bestFirst) {
    const photos = uses.flatMap(({ mediaId }) =>
      mediaId && unsettled.delete(mediaId) ? mediaId : [],
    );
    if (photos.length === 0) continue;
    const expiresAt = access === "withheld" ? addMs(now, KEPT_FOR_MENDING_MS) : null;
    await db
      .update(media)
      .set({ access, expiresAt })
      .where(
        and(inArray(media.id, photos), ne(media.access, access), ne(media.access, "discarded")),
      );
  }
  await discardMedia(context, ...unsettled);
}

/** For a version that takes over an earlier one's photo. */
export async function requireKeepablePhoto(
  { db }: Context,
  mediaId: string | null,
): Promise<string> {
  const [kept] = mediaId
    ? await db
        .select({ id: media.id })
        .from(media)
        .where(and(eq(media.id, mediaId), ne(media.access, "discarded")))
        .for("no key update")
    : [];
  if (!kept) throw fieldProblem("mediaId", "The earlier photo is gone. Add one.", "media_expired");
  return kept.id;
}
