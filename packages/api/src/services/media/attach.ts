import { media } from "@dish/api/db/schema/media";
import { fieldProblem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { and, eq, gt, inArray, ne } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

/** An upload is attached once, by the person who sent it. It is then served by signed address. */
export async function attachMedia(
  { db, now, viewer }: ViewerContext,
  mediaId: string,
): Promise<void> {
  const attached = await db
    .update(media)
    .set({ access: "private", expiresAt: null })
    .where(
      and(
        eq(media.id, mediaId),
        eq(media.ownerId, viewer.id),
        eq(media.access, "loose"),
        gt(media.expiresAt, now),
      ),
    )
    .returning({ id: media.id });
  if (attached.length === 0) {
    throw fieldProblem(
      "mediaId",
      "This upload has expired or is in use. Send the photo again.",
      "media_expired",
    );
  }
}

/** They stop being served at once. `purgeExpiredMedia` removes the files after the commit. */
export async function discardMedia(
  { db, now }: Context,
  ...mediaIds: (string | null)[]
): Promise<void> {
  const ids = mediaIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  await db
    .update(media)
    .set({ access: "discarded", ownerId: null, expiresAt: now })
    .where(inArray(media.id, ids));
}

/** Whether its owner has the same picture attached elsewhere. */
export async function isReusedPicture({ db }: Context, mediaId: string): Promise<boolean> {
  const copy = alias(media, "copy");
  const copies = await db
    .select({ id: copy.id })
    .from(media)
    .innerJoin(copy, and(eq(copy.ownerId, media.ownerId), eq(copy.pictureId, media.pictureId)))
    .where(
      and(eq(media.id, mediaId), ne(copy.id, mediaId), inArray(copy.access, ["private", "public"])),
    )
    .limit(1);
  return copies.length > 0;
}
