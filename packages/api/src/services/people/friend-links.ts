import { friendLinks } from "@dish/api/db/schema/people";
import { orNotFound } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { randomToken } from "@dish/api/services/core/secrets";
import { FRIEND_LINK_DAYS, type FriendLink } from "@dish/domain/people/friends";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, gt, lte } from "drizzle-orm";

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
  return present(context, link);
}

export async function getOwnFriendLink(context: ViewerContext): Promise<FriendLink | null> {
  const [link] = await context.db
    .select()
    .from(friendLinks)
    .where(and(eq(friendLinks.ownerId, context.viewer.id), gt(friendLinks.expiresAt, context.now)));
  return link ? present(context, link) : null;
}

export async function ownerOfFriendLink({ db, now }: Context, token: string): Promise<string> {
  const [link] = TOKEN_FORMAT.test(token)
    ? await db
        .select()
        .from(friendLinks)
        .where(and(eq(friendLinks.token, token), gt(friendLinks.expiresAt, now)))
    : [];
  return orNotFound(link, "friend link").ownerId;
}

export async function expireFriendLinks({ db, now }: Context): Promise<void> {
  await db.delete(friendLinks).where(lte(friendLinks.expiresAt, now));
}
