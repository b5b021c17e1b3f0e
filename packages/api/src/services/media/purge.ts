import { photoSizes } from "@dish/domain/media/photos";
import { eq, lte } from "drizzle-orm";
import { media } from "../../db/schema/media";
import type { Context } from "../context";
import { type PhotoVariant, photoFileName } from "./addresses";

const VARIANTS = [...Object.keys(photoSizes), "blur"] as PhotoVariant[];

export function photoFileNames(key: string): string[] {
  return VARIANTS.map((variant) => photoFileName(key, variant));
}

/** Call outside a transaction. A row goes only after its files, so a failure is tried again later. */
export async function purgeExpiredMedia({ db, now, platform }: Context): Promise<void> {
  const expired = await db
    .update(media)
    .set({ access: "discarded" })
    .where(lte(media.expiresAt, now))
    .returning({ id: media.id, key: media.key });
  for (const { id, key } of expired) {
    try {
      await Promise.all(photoFileNames(key).map((name) => platform.photoStore.remove(name)));
    } catch (error) {
      return platform.logger.warn({ err: error }, "photos could not be removed yet");
    }
    await db.delete(media).where(eq(media.id, id));
  }
}
