import { and, eq, inArray, isNull, or, type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { earnedAchievements } from "../../db/schema/achievements";
import { dishes, savedDishes } from "../../db/schema/catalogue";
import { media } from "../../db/schema/media";
import { invitations, meetJoins, meets } from "../../db/schema/meets";
import { queueEntries, reports } from "../../db/schema/moderation";
import { notifications } from "../../db/schema/notifications";
import {
  blocks,
  carriedBlocks,
  friendLinks,
  friendships,
  interests,
  photoUnlocks,
} from "../../db/schema/people";
import { idempotentRequests, rateWindows } from "../../db/schema/requests";
import type { Context } from "../context";
import { discardMedia } from "../media/attach";
import { saveUser } from "./save-user";

function rowsOfPerson(id: string): [PgTable, SQL | undefined][] {
  return [
    [blocks, or(eq(blocks.blockerId, id), eq(blocks.blockedId, id))],
    [carriedBlocks, eq(carriedBlocks.blockerId, id)],
    [friendships, or(eq(friendships.userA, id), eq(friendships.userB, id))],
    [friendLinks, eq(friendLinks.ownerId, id)],
    [interests, or(eq(interests.fromId, id), eq(interests.toId, id))],
    [photoUnlocks, or(eq(photoUnlocks.viewerId, id), eq(photoUnlocks.targetId, id))],
    [savedDishes, eq(savedDishes.userId, id)],
    [earnedAchievements, eq(earnedAchievements.userId, id)],
    [meetJoins, eq(meetJoins.userId, id)],
    // Automatic invitations tell where someone lives. A paid one stays, for its sender's refund.
    [invitations, and(eq(invitations.toUserId, id), isNull(invitations.fromUserId))],
    [notifications, or(eq(notifications.userId, id), eq(notifications.aboutUserId, id))],
    [queueEntries, eq(queueEntries.authorId, id)],
    [reports, eq(reports.reporterId, id)],
    [reports, and(eq(reports.targetType, "user"), eq(reports.targetId, id))],
    [idempotentRequests, eq(idempotentRequests.userId, id)],
    [rateWindows, inArray(rateWindows.key, [`writes ${id}`, `uploads ${id}`])],
  ];
}

/** Only the photos of the reviews that stay are public, and those lose their owner. */
async function eraseMedia(context: Context, id: string): Promise<void> {
  const owned = await context.db
    .update(media)
    .set({ ownerId: null })
    .where(eq(media.ownerId, id))
    .returning({ id: media.id, access: media.access });
  const personal = owned.filter(({ access }) => access !== "public");
  await discardMedia(context, ...personal.map((photo) => photo.id));
}

/** Leaves an empty row, as the author of the reviews, meals and ledger entries that stay. */
export async function erasePerson(context: Context, id: string): Promise<void> {
  const { db, now } = context;
  for (const [table, where] of rowsOfPerson(id)) await db.delete(table).where(where);
  await eraseMedia(context, id);
  await db.update(dishes).set({ createdBy: null }).where(eq(dishes.createdBy, id));
  await db
    .update(meets)
    .set({ description: null, descStatus: null, descRejectionReason: null })
    .where(eq(meets.hostId, id));
  await saveUser(context, id, {
    authSubject: null,
    displayName: "",
    birthDate: null,
    bio: null,
    submittedBio: null,
    bioRejection: null,
    photoId: null,
    submittedPhotoId: null,
    photoRejection: null,
    premiumUntil: null,
    usageStats: false,
    participations: 0,
    moderator: false,
    homeLat: null,
    homeLng: null,
    cuisineLikes: [],
    meetTypes: [],
    suspensionReason: null,
    suspendedAt: null,
    closedAt: now,
  });
}

/** Other people's stored answers may quote the person. No index finds them, so hold no lock here. */
export async function eraseAnswersNaming({ db }: Context, id: string): Promise<void> {
  await db
    .delete(idempotentRequests)
    .where(sql`strpos(${idempotentRequests.answer}::text, ${id}) > 0`);
}
