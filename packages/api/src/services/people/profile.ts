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
import type { Profile } from "@dish/domain/people/profile";
import { and, eq } from "drizzle-orm";
import { interestIsMutual, isInterestedIn } from "./ties";

export async function getProfile(context: ViewerContext, id: string): Promise<Profile> {
  const { db, viewer } = context;
  const [row] = await db
    .select({
      person: personColumns(viewer),
      bio: users.bio,
      participations: users.participations,
      badges: badgesOf(users.id),
      friend: areFriends(viewer.id, id).mapWith(Boolean),
      interested: isInterestedIn(viewer.id, id),
      mutualInterest: interestIsMutual(viewer.id, id),
    })
    .from(users)
    .leftJoin(avatars, avatarOfUser)
    .where(and(eq(users.id, id), personVisibleTo(viewer.id)));
  const { person, ...details } = orNotFound(row, "person");
  return { ...presentPerson(context, person), ...details };
}
