import { onlyRow } from "@dish/api/db/rows";
import { friendLinkBars, friendLinks } from "@dish/api/db/schema/people";
import { users } from "@dish/api/db/schema/users";
import { orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { keyedHashOf, randomToken } from "@dish/api/services/core/secrets";
import { deleteDue } from "@dish/api/services/core/sweep-step";
import { FRIEND_LINK_DAYS, type FriendLink } from "@dish/domain/people/friends";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, gt, lte, notExists } from "drizzle-orm";

const TOKEN_FORMAT = /^[0-9a-f]{32}$/;

function present({ origin }: Context, link: { token: string; expiresAt: Date }): FriendLink {
  const { token, expiresAt } = link;
  return { token, url: `${origin}/friend/${token}`, expiresAt: expiresAt.toISOString() };
}

export async function createFriendLink(context: ViewerContext): Promise<FriendLink> {
  const link = { token: randomToken(), expiresAt: addMs(context.now, FRIEND_LINK_DAYS * DAY_MS) };
  await context.db
    .insert(friendLinks)
    .values({ ownerId: context.viewer.id, ...link })
    .onConflictDoUpdate({ target: friendLinks.ownerId, set: link });
  await context.db.delete(friendLinkBars).where(eq(friendLinkBars.ownerId, context.viewer.id));
  return present(context, link);
}

export async function getOwnFriendLink(context: ViewerContext): Promise<FriendLink | null> {
  const [link] = await context.db
    .select()
    .from(friendLinks)
    .where(and(eq(friendLinks.ownerId, context.viewer.id), gt(friendLinks.expiresAt, context.now)));
  return link ? present(context, link) : null;
}

async function barHashOf({ db, platform }: Context, token: string, id: string): Promise<string> {
  const { subject } = onlyRow(
    await db.select({ subject: users.authSubject }).from(users).where(eq(users.id, id)),
  );
  return keyedHashOf(platform.secret, "friend link bar", `${token} ${subject ?? id}`);
}

/** To someone who is barred from it, a link answers as an expired one does. */
export async function ownerOfFriendLink(context: ViewerContext, token: string): Promise<string> {
  const { db, now, viewer } = context;
  const barHash = await barHashOf(context, token, viewer.id);
  const bar = db
    .select()
    .from(friendLinkBars)
    .where(
      and(eq(friendLinkBars.ownerId, friendLinks.ownerId), eq(friendLinkBars.barHash, barHash)),
    );
  const [link] = TOKEN_FORMAT.test(token)
    ? await db
        .select()
        .from(friendLinks)
        .where(and(eq(friendLinks.token, token), gt(friendLinks.expiresAt, now), notExists(bar)))
    : [];
  return orNotFound(link, "friend link").ownerId;
}

/** The viewer's running link stops working for this person, and still works for everyone else. */
export async function barFromFriendLink(context: ViewerContext, personId: string): Promise<void> {
  const link = await getOwnFriendLink(context);
  if (!link) return;
  const barHash = await barHashOf(context, link.token, personId);
  await context.db
    .insert(friendLinkBars)
    .values({ ownerId: context.viewer.id, barHash })
    .onConflictDoNothing();
}

export function expireFriendLinks(context: Context): Promise<boolean> {
  return deleteDue(context, friendLinks, lte(friendLinks.expiresAt, context.now));
}
