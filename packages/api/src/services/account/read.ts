import type { Account } from "@dish/domain/account/account";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../db/rows";
import { users } from "../../db/schema/users";
import type { Context } from "../context";

export async function readAccount({ db }: Context, userId: string): Promise<Account> {
  const user = onlyRow(await db.select().from(users).where(eq(users.id, userId)));
  return {
    id: user.id,
    displayName: user.displayName,
    birthDate: user.birthDate ?? "",
    bio: user.bio,
    bioStatus: null,
    photoUrl: null,
    photoStatus: null,
    coins: user.coins,
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    usageStats: user.usageStats,
    participations: user.participations,
    role: user.moderator ? "moderator" : "user",
    homeLat: user.homeLat,
    homeLng: user.homeLng,
    cuisineLikes: user.cuisineLikes,
    meetTypes: user.meetTypes,
    suspensionReason: user.suspensionReason,
    createdAt: user.createdAt.toISOString(),
  };
}
