import { randomUUID } from "node:crypto";
import { onlyRow } from "@dish/api/db/rows";
import { media } from "@dish/api/db/schema/media";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import {
  type PhotoVariant,
  photoFileName,
  signedPhotoUrl,
} from "@dish/api/services/core/photo-addresses";
import { randomToken } from "@dish/api/services/core/secrets";
import { lockOwnAccount } from "@dish/api/services/core/users";
import { addMs, DAY_MS, HOUR_MS } from "@dish/domain/time/durations";
import { and, eq, ne } from "drizzle-orm";
import { matcherOf } from "./fingerprint";
import { processPicture } from "./process";
import { storeFailed } from "./store-failure";

const ATTACH_WITHIN_MS = DAY_MS;

type StoredPicture = typeof media.$inferSelect;

/**
 * Call outside a transaction. The row is written first, as discarded, so that the sweep finds the
 * files if the upload gets no further.
 */
export async function storePicture(context: Context, bytes: Uint8Array): Promise<StoredPicture> {
  const { files, thumbhash, fingerprint } = await processPicture(bytes);
  const stored = onlyRow(
    await context.db
      .insert(media)
      .values({
        key: randomToken(),
        blurKey: randomToken(),
        access: "discarded",
        thumbhash,
        fingerprint,
        pictureId: randomUUID(),
        expiresAt: addMs(context.now, HOUR_MS),
      })
      .returning(),
  );
  await Promise.all(
    Object.entries(files).map(([variant, file]) =>
      context.platform.photoStore.put(photoFileName(stored.key, variant as PhotoVariant), file),
    ),
  ).catch(storeFailed);
  return stored;
}

export async function uploadMedia(
  context: ViewerContext,
  { id, key, fingerprint, pictureId }: StoredPicture,
): Promise<{ id: string; url: string }> {
  const { db, now, viewer } = context;
  await lockOwnAccount(context);
  const earlier = await db
    .select({ fingerprint: media.fingerprint, pictureId: media.pictureId })
    .from(media)
    .where(and(eq(media.ownerId, viewer.id), ne(media.access, "discarded")));
  const looksTheSame = matcherOf(fingerprint);
  await db
    .update(media)
    .set({
      ownerId: viewer.id,
      access: "loose",
      pictureId: earlier.find((other) => looksTheSame(other.fingerprint))?.pictureId ?? pictureId,
      expiresAt: addMs(now, ATTACH_WITHIN_MS),
    })
    .where(eq(media.id, id));
  return { id, url: signedPhotoUrl(context, key, "large") };
}
