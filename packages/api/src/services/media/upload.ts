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
import { and, asc, desc, eq, gte, lt, ne, type SQL } from "drizzle-orm";
import { brightnessOf, matcherOf } from "./fingerprint";
import { processPicture } from "./process";
import { storeFailed } from "./store-failure";

const ATTACH_WITHIN_MS = DAY_MS;
const NEIGHBOURS_COMPARED = 100;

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
        brightness: brightnessOf(fingerprint),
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

/** Looks only at the sender's photos of the nearest brightness, so it costs the same for anyone. */
async function findEarlierCopy(
  { db, viewer }: ViewerContext,
  { fingerprint, brightness }: StoredPicture,
): Promise<{ pictureId: string } | undefined> {
  const neighbours = (side: SQL, nearestFirst: SQL) =>
    db
      .select({ fingerprint: media.fingerprint, pictureId: media.pictureId })
      .from(media)
      .where(and(eq(media.ownerId, viewer.id), ne(media.access, "discarded"), side))
      .orderBy(nearestFirst)
      .limit(NEIGHBOURS_COMPARED);
  const earlier = [
    ...(await neighbours(gte(media.brightness, brightness), asc(media.brightness))),
    ...(await neighbours(lt(media.brightness, brightness), desc(media.brightness))),
  ];
  const looksTheSame = matcherOf(fingerprint);
  return earlier.find((other) => looksTheSame(other.fingerprint));
}

export async function uploadMedia(
  context: ViewerContext,
  stored: StoredPicture,
): Promise<{ id: string; url: string }> {
  const { db, now, viewer } = context;
  await lockOwnAccount(context);
  const { pictureId } = (await findEarlierCopy(context, stored)) ?? stored;
  await db
    .update(media)
    .set({
      ownerId: viewer.id,
      access: "loose",
      pictureId,
      expiresAt: addMs(now, ATTACH_WITHIN_MS),
    })
    .where(eq(media.id, stored.id));
  return { id: stored.id, url: signedPhotoUrl(context, stored.key, "large") };
}
