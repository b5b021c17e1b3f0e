import { eq, inArray } from "drizzle-orm";
import { media } from "../../db/schema/media";
import { users } from "../../db/schema/users";
import type { UserRow } from "../coins/ledger";
import type { Context } from "../context";
import { signedPhotoUrl } from "../media/addresses";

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
