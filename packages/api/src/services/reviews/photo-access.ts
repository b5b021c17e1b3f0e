import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { eq } from "drizzle-orm";
import { media } from "../../db/schema/media";
import { reviews } from "../../db/schema/reviews";
import type { Context } from "../context";
import { discardMedia } from "../media/attach";

const KEPT_FOR_MENDING_MS = 30 * DAY_MS;

/** An edit can share its photo with the approved version, so access follows the best of them. */
export async function settlePhotoAccess(context: Context, mediaId: string | null): Promise<void> {
  if (!mediaId) return;
  const { db, now } = context;
  const uses = await db
    .select({ status: reviews.status })
    .from(reviews)
    .where(eq(reviews.mediaId, mediaId));
  if (uses.length === 0) return discardMedia(context, mediaId);
  const has = (wanted: string) => uses.some(({ status }) => status === wanted);
  const access = has("approved") ? "public" : has("pending") ? "private" : "withheld";
  const expiresAt = access === "withheld" ? addMs(now, KEPT_FOR_MENDING_MS) : null;
  await db.update(media).set({ access, expiresAt }).where(eq(media.id, mediaId));
}
