import { media } from "@dish/api/db/schema/media";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import type { Person } from "@dish/domain/people/person";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context, ViewerContext } from "./context";
import { blurredPhotoUrl, signedPhotoUrl } from "./photo-addresses";
import { personVisibleTo, seesClearPhoto, type ViewerRef } from "./visibility";

export const avatars = alias(media, "avatars");
/** A suspended person keeps their name on their reviews, but not their photo. */
export const avatarOfUser: SQL = sql`${avatars.id} = ${users.photoId} and ${users.suspendedAt} is null`;

/** Select these from `users` with `.leftJoin(avatars, avatarOfUser)`. */
export function personColumns(viewer: ViewerRef) {
  return {
    id: users.id,
    displayName: users.displayName,
    photoKey: avatars.key,
    blurKey: avatars.blurKey,
    clear: seesClearPhoto(viewer, users.id),
  };
}

export interface PersonRow {
  id: string;
  displayName: string;
  photoKey: string | null;
  blurKey: string | null;
  clear: boolean;
}

export function presentPerson(context: Context, row: PersonRow): Person {
  const { id, displayName, photoKey, blurKey, clear } = row;
  const photoUrl = clear
    ? photoKey && signedPhotoUrl(context, photoKey, "small")
    : blurKey && blurredPhotoUrl(context, blurKey);
  return { id, displayName, photoUrl, photoBlurred: !clear };
}

/** Answers 404 for someone who is hidden from the viewer. */
export async function readPerson(context: ViewerContext, id: string): Promise<Person> {
  const [row] = await context.db
    .select(personColumns(context.viewer))
    .from(users)
    .leftJoin(avatars, avatarOfUser)
    .where(and(eq(users.id, id), personVisibleTo(context.viewer.id)));
  return presentPerson(context, orNotFound(row, "person"));
}
