import { prepared } from "@dish/api/db/prepared";
import { sessions } from "@dish/api/db/schema/sessions";
import { users } from "@dish/api/db/schema/users";
import { isPremium } from "@dish/domain/coins/premium";
import { addMs, DAY_MS, HOUR_MS } from "@dish/domain/time/durations";
import { and, eq, inArray, lte, sql } from "drizzle-orm";
import type { Context, Viewer } from "./context";
import { broadcast } from "./notify";
import { hashOf, randomToken } from "./secrets";
import { filledThePass, onePassOf } from "./sweep-step";

const IDLE_LIMIT_MS = 60 * DAY_MS;
/** Noting every use would make a write of every read. */
const USE_NOTED_EVERY_MS = HOUR_MS;

export interface Session {
  sessionHash: string;
  viewer: Viewer;
  suspensionReason: string | null;
}

export type SessionContext = Context & Session;

export async function startSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomToken(32);
  await db.insert(sessions).values({ tokenHash: hashOf(token), userId, lastUsedAt: now });
  return token;
}

const sessionByHash = prepared("session_by_hash", (db) =>
  db
    .select({
      id: users.id,
      moderator: users.moderator,
      premiumUntil: users.premiumUntil,
      suspensionReason: users.suspensionReason,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("sessionHash"))),
);

export async function findSession(
  { db, now }: Context,
  token: string,
): Promise<Session | undefined> {
  const sessionHash = hashOf(token);
  const [found] = await sessionByHash(db, { sessionHash });
  if (!found || found.lastUsedAt <= addMs(now, -IDLE_LIMIT_MS)) return undefined;
  if (found.lastUsedAt <= addMs(now, -USE_NOTED_EVERY_MS)) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, sessionHash));
  }
  const { id, moderator, premiumUntil, suspensionReason } = found;
  const viewer = { id, moderator, premium: isPremium(premiumUntil, now) };
  return { sessionHash, viewer, suspensionReason };
}

export async function liveSessionsAmong({ db }: Context, hashes: string[]): Promise<Set<string>> {
  const rows = await db.select().from(sessions).where(inArray(sessions.tokenHash, hashes));
  return new Set(rows.map(({ tokenHash }) => tokenHash));
}

/** Ends one session, or all of a person's, and closes their sockets on every server. */
export async function endSessions(context: Context, userId: string, only?: string): Promise<void> {
  await context.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), only ? eq(sessions.tokenHash, only) : undefined));
  await broadcast(context, [{ userId, endedSession: only ?? "all" }]);
}

export async function endIdleSessions(context: Context): Promise<boolean> {
  const ended = await context.db
    .delete(sessions)
    .where(onePassOf(sessions, lte(sessions.lastUsedAt, addMs(context.now, -IDLE_LIMIT_MS))))
    .returning({ userId: sessions.userId, endedSession: sessions.tokenHash });
  await broadcast(context, ended);
  return filledThePass(ended);
}
