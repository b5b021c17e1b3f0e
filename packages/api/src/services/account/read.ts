import { onlyRow } from "@dish/api/db/rows";
import { media } from "@dish/api/db/schema/media";
import { places } from "@dish/api/db/schema/places";
import { users } from "@dish/api/db/schema/users";
import type { Context } from "@dish/api/services/core/context";
import { signedPhotoUrl } from "@dish/api/services/core/photo-addresses";
import type { Account } from "@dish/domain/account/account";
import type { ModerationStatus } from "@dish/domain/moderation/kinds";
import { eq, exists, sql } from "drizzle-orm";

function statusOf(
  approved: string | null,
  submitted: string | null,
  rejection: string | null,
): ModerationStatus | null {
  if (rejection) return "rejected";
  if (submitted) return "pending";
  return approved ? "approved" : null;
}

export async function getAccount(context: Context, userId: string): Promise<Account> {
  const owned = context.db.select({ id: places.id }).from(places).where(eq(places.ownerId, userId));
  const { user, photoKey, ownsPlace } = onlyRow(
    await context.db
      .select({ user: users, photoKey: media.key, ownsPlace: exists(owned).mapWith(Boolean) })
      .from(users)
      .leftJoin(media, eq(media.id, sql`coalesce(${users.submittedPhotoId}, ${users.photoId})`))
      .where(eq(users.id, userId)),
  );
  const memberRole = ownsPlace ? "owner" : "user";
  return {
    id: user.id,
    displayName: user.displayName,
    submittedName: user.submittedName,
    nameRejection: user.nameRejection,
    birthDate: user.birthDate ?? "",
    bio: user.submittedBio ?? user.bio,
    bioStatus: statusOf(user.bio, user.submittedBio, user.bioRejection),
    bioRejection: user.bioRejection,
    photoUrl: photoKey && signedPhotoUrl(context, photoKey, "medium"),
    photoStatus: statusOf(user.photoId, user.submittedPhotoId, user.photoRejection),
    photoRejection: user.photoRejection,
    coins: user.coins,
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    usageStats: user.usageStats,
    discoverable: user.discoverable ?? false,
    discoverableChosen: user.discoverable !== null,
    participations: user.participations,
    role: user.moderator ? "moderator" : memberRole,
    ownsPlace,
    homeLat: user.homeLat,
    homeLng: user.homeLng,
    cuisineLikes: user.cuisineLikes,
    meetTypes: user.meetTypes,
    suspensionReason: user.suspensionReason,
    createdAt: user.createdAt.toISOString(),
  };
}
