import { ne } from "drizzle-orm";
import type { Db } from "../db/database";
import { media } from "../db/schema/media";
import { photoFileNames } from "../services/media/purge";

export const PHOTOS_AT_ONCE = 16;

/** The files of every photo that is still wanted. */
export async function storedPhotoKeys(db: Db): Promise<string[]> {
  const rows = await db.select({ key: media.key }).from(media).where(ne(media.access, "discarded"));
  return rows.flatMap(({ key }) => photoFileNames(key));
}
