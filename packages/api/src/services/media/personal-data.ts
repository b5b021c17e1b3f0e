import { media } from "@dish/api/db/schema/media";
import type { Context } from "@dish/api/services/core/context";
import { eq } from "drizzle-orm";
import { discardMedia } from "./attach";

/** Only the photos of the reviews that stay are public, and those lose their owner. */
export async function eraseMedia(context: Context, id: string): Promise<void> {
  const owned = await context.db
    .update(media)
    .set({ ownerId: null })
    .where(eq(media.ownerId, id))
    .returning({ id: media.id, access: media.access });
  const personal = owned.filter(({ access }) => access !== "public");
  await discardMedia(context, ...personal.map((photo) => photo.id));
}
