import { media } from "@dish/api/db/schema/media";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { signedPhotoUrl } from "@dish/api/services/core/photo-addresses";
import type { UserRow } from "@dish/api/services/core/users";
import { eq, inArray } from "drizzle-orm";

/** What a moderator sees of many people, by id. A closed account is left out. */
export async function cardsOfPeople<Card>(
  context: Context,
  ids: string[],
  photo: "photoId" | "submittedPhotoId",
  toCard: (user: UserRow, photoUrl: string | null) => Card,
): Promise<Map<string, Card>> {
  const rows = await context.db
    .select({ user: users, key: media.key })
    .from(users)
    .leftJoin(media, eq(media.id, users[photo]))
    .where(inArray(users.id, ids));
  return new Map(
    rows
      .filter(({ user }) => !user.closedAt)
      .map(({ user, key }) => [
        user.id,
        toCard(user, key && signedPhotoUrl(context, key, "large")),
      ]),
  );
}
