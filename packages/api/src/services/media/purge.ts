import { media } from "@dish/api/db/schema/media";
import type { Context } from "@dish/api/services/core/context";
import { onePassOf } from "@dish/api/services/core/sweep-step";
import { lte, sql } from "drizzle-orm";
import { filesOf, forEachFile } from "./files";

const PHOTOS_PER_PASS = 50;

let keepers = 0;

/** This process removes no file during `work`. Discarded photos still stop being served at once. */
export function keepingFiles<Result>(work: () => Promise<Result>): Promise<Result> {
  keepers++;
  return work().finally(() => keepers--);
}

/** Call outside a transaction. Rows go only after their files, so a failure is tried again later. */
export async function purgeExpiredMedia({ db, now, platform }: Context): Promise<boolean> {
  if (keepers > 0) return false;
  const expired = await db
    .update(media)
    .set({ access: "discarded" })
    .where(onePassOf(media, lte(media.expiresAt, now), PHOTOS_PER_PASS))
    .returning({ id: media.id, key: media.key });
  if (expired.length === 0) return false;
  try {
    await forEachFile(filesOf(expired), (name) => platform.photoStore.remove(name));
  } catch (error) {
    platform.logger.warn({ err: error }, "photos could not be removed yet");
    return false;
  }
  const ids = sql.param(expired.map(({ id }) => id));
  await db.delete(media).where(sql`${media.id} = any(${ids}::uuid[])`);
  return expired.length === PHOTOS_PER_PASS;
}
