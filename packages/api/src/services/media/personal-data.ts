import { media } from "@dish/api/db/schema/media";
import type { Context } from "@dish/api/services/core/context";
import { and, eq, ne } from "drizzle-orm";
import { discardMedia } from "./attach";

/** Only the photos of the reviews that stay are public. */
export async function eraseMedia(context: Context, id: string): Promise<void> {
  const personal = await context.db
    .select({ id: media.id })
    .from(media)
    .where(and(eq(media.ownerId, id), ne(media.access, "public")));
  await discardMedia(context, ...personal.map((photo) => photo.id));
}
