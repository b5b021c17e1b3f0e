import { photoUnlocks } from "@dish/api/db/schema/people";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import { badgesOf } from "@dish/api/services/core/badges";
import type { ViewerContext } from "@dish/api/services/core/context";
import {
  avatarOfUser,
  avatars,
  personColumns,
  presentPerson,
} from "@dish/api/services/core/person";
import { areFriends, personVisibleTo } from "@dish/api/services/core/visibility";
import { foldedBio } from "@dish/domain/account/changes";
import type { Profile } from "@dish/domain/people/profile";
import type { PersonRecord } from "@dish/domain/people/record";
import { and, eq, exists } from "drizzle-orm";
import { interestIsMutual, isInterestedIn } from "./ties";

export async function getProfile(
  context: ViewerContext,
  id: string,
): Promise<Omit<Profile, "taste" | keyof PersonRecord>> {
  const { db, viewer } = context;
  const unlock = db
    .select()
    .from(photoUnlocks)
    .where(and(eq(photoUnlocks.viewerId, viewer.id), eq(photoUnlocks.targetId, id)));
  const [row] = await db
    .select({
      person: personColumns(viewer),
      bio: users.bio,
      participations: users.participations,
      badges: badgesOf(users.id),
      photoUnlocked: exists(unlock).mapWith(Boolean),
      friend: areFriends(viewer.id, id).mapWith(Boolean),
      interested: isInterestedIn(viewer.id, id),
      mutualInterest: interestIsMutual(viewer.id, id),
    })
    .from(users)
    .leftJoin(avatars, avatarOfUser)
    .where(and(eq(users.id, id), personVisibleTo(viewer.id)));
  const { person, bio, ...details } = orNotFound(row, "person");
  return { ...presentPerson(context, person), ...details, bio: bio && foldedBio(bio) };
}
