import type { Profile } from "@dish/domain/people/profile";
import { and, eq } from "drizzle-orm";
import { users } from "../../db/schema/users";
import { orNotFound } from "../../problem";
import { badgesOf } from "../achievements/badges";
import type { ViewerContext } from "../context";
import { areFriends, personVisibleTo } from "../visibility";
import { avatarOfUser, avatars, personColumns, presentPerson } from "./person";
import { interestIsMutual, isInterestedIn } from "./ties";

export async function readProfile(context: ViewerContext, id: string): Promise<Profile> {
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
