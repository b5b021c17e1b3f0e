import { media } from "@dish/api/db/schema/media";
import type { Context } from "@dish/api/services/core/context";
import { lte, sql } from "drizzle-orm";
import { filesOf, forEachFile } from "./files";

/** Call outside a transaction. Rows go only after their files, so a failure is tried again later. */
export async function purgeExpiredMedia({ db, now, platform }: Context): Promise<void> {
  const expired = await db
    .update(media)
    .set({ access: "discarded" })
    .where(lte(media.expiresAt, now))
    .returning({ id: media.id, key: media.key });
  if (expired.length === 0) return;
  try {
    await forEachFile(filesOf(expired), (name) => platform.photoStore.remove(name));
  } catch (error) {
    return platform.logger.warn({ err: error }, "photos could not be removed yet");
  }
  const ids = sql.param(expired.map(({ id }) => id));
  await db.delete(media).where(sql`${media.id} = any(${ids}::uuid[])`);
}
