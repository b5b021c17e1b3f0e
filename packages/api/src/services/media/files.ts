import { Readable } from "node:stream";
import type { Db } from "@dish/api/db/database";
import { media } from "@dish/api/db/schema/media";
import { type PhotoVariant, photoFileName } from "@dish/api/services/core/photo-addresses";
import { photoSizes } from "@dish/domain/media/photos";
import { ne } from "drizzle-orm";

const FILES_AT_ONCE = 16;
const VARIANTS = [...Object.keys(photoSizes), "blur"] as PhotoVariant[];

export function* filesOf(photos: { key: string }[]): Generator<string> {
  for (const { key } of photos) yield* VARIANTS.map((variant) => photoFileName(key, variant));
}

/** The files of every photo that is still wanted. */
export async function storedPhotoFiles(db: Db): Promise<Iterable<string>> {
  return filesOf(
    await db.select({ key: media.key }).from(media).where(ne(media.access, "discarded")),
  );
}

/** Takes a name only when there is room for it, since a queue of millions would fill the memory. */
export function forEachFile(
  names: Iterable<string>,
  work: (name: string) => Promise<void>,
): Promise<void> {
  return Readable.from(names).forEach(work, { concurrency: FILES_AT_ONCE });
}
