import { rowsOf } from "@dish/api/db/rows";
import { notifications } from "@dish/api/db/schema/notifications";
import { rateWindows } from "@dish/api/db/schema/requests";
import type { AppEvent, Notification } from "@dish/domain/notifications/events";
import { addMs, HOUR_MS } from "@dish/domain/time/durations";
import { isNotNull, lte, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Context } from "./context";
import { hashOf } from "./secrets";
import { noBlockBetween } from "./visibility";

const QUIET_MS = HOUR_MS;

export const BROADCAST_CHANNEL = "broadcasts";

/** What servers tell each other about a person's sockets. */
export type Broadcast = { userId: string } & (
  | { event: AppEvent | Notification }
  | { endedSession: string | "all" }
);

/** The database holds a NOTIFY back until the transaction commits, and drops it on rollback. */
export async function broadcast({ db }: Context, broadcasts: Broadcast[]): Promise<void> {
  if (broadcasts.length === 0) return;
  await db.execute(sql`
    select pg_notify(${BROADCAST_CHANNEL}, message)
    from json_array_elements_text(${JSON.stringify(broadcasts)}::text::json) as message
  `);
}

type NotificationRow = typeof notifications.$inferSelect;

export function presentNotification(row: NotificationRow): Notification {
  return { ...row.event, id: row.id, createdAt: row.createdAt.toISOString(), read: row.read };
}

export interface Notice {
  userId: string;
  event: AppEvent;
  /** The other person that it speaks of, if any. It is dropped where either has blocked the other. */
  aboutUserId?: string;
  /**
   * For what someone can do and undo at will, such as `friend:<their id>`. The list keeps only the
   * latest notice of a key, and the same event is pushed at most once an hour.
   */
  repeatKey?: string;
}

async function withoutBlocked({ db }: Context, notices: Notice[]): Promise<Notice[]> {
  const pairs = notices.flatMap(({ userId, aboutUserId }) =>
    aboutUserId ? [{ one: userId, other: aboutUserId }] : [],
  );
  if (pairs.length === 0) return notices;
  const parted = await rowsOf<{ pair: string }>(
    db,
    sql`select one || ' ' || other as pair
      from json_to_recordset(${JSON.stringify(pairs)}::text::json) as pairs(one uuid, other uuid)
      where not ${noBlockBetween(sql`one`, sql`other`)}`,
  );
  const dropped = new Set(parted.map(({ pair }) => pair));
  return notices.filter(({ userId, aboutUserId }) => !dropped.has(`${userId} ${aboutUserId}`));
}

/** Parts the notices to push from the repeats. The record outlives a notice that is taken back. */
async function sortOutRepeats(
  { db, now }: Context,
  notices: Notice[],
): Promise<{ news: Notice[]; repeats: Notice[] }> {
  const keyOf = ({ userId, repeatKey, event }: Notice) =>
    `notice ${hashOf(JSON.stringify([userId, repeatKey, event]))}`;
  const keys = [...new Set(notices.filter(({ repeatKey }) => repeatKey).map(keyOf))].sort();
  if (keys.length === 0) return { news: notices, repeats: [] };
  const endsAt = addMs(now, QUIET_MS);
  const opened = await db
    .insert(rateWindows)
    .values(keys.map((key) => ({ key, used: 1, endsAt })))
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: { endsAt },
      setWhere: lte(rateWindows.endsAt, now),
    })
    .returning({ key: rateWindows.key });
  const fresh = new Set(opened.map(({ key }) => key));
  const isNews = (notice: Notice) => !notice.repeatKey || fresh.has(keyOf(notice));
  return { news: notices.filter(isNews), repeats: notices.filter((notice) => !isNews(notice)) };
}

/** `replacing` says what an earlier notice with the same key takes from the new one. */
async function store(
  { db, now }: Context,
  notices: Notice[],
  replacing: PgUpdateSetSource<typeof notifications>,
): Promise<NotificationRow[]> {
  if (notices.length === 0) return [];
  return db
    .insert(notifications)
    .values(notices.map((notice) => ({ ...notice, createdAt: now })))
    .onConflictDoUpdate({
      target: [notifications.userId, notifications.repeatKey],
      targetWhere: isNotNull(notifications.repeatKey),
      set: { event: sql`excluded.event`, aboutUserId: sql`excluded.about_user_id`, ...replacing },
    })
    .returning();
}

/** Adds to each person's notifications list, and pushes to their open sockets after commit. */
export async function notify(context: Context, ...notices: Notice[]): Promise<void> {
  const { news, repeats } = await sortOutRepeats(context, await withoutBlocked(context, notices));
  await store(context, repeats, {
    read: sql`${notifications.read} and ${notifications.event} = excluded.event`,
  });
  const rows = await store(context, news, {
    id: sql`excluded.id`,
    seq: sql`excluded.seq`,
    read: false,
    createdAt: context.now,
  });
  await broadcast(
    context,
    rows.map((row) => ({ userId: row.userId, event: presentNotification(row) })),
  );
}

/** Makes open screens refetch, and leaves nothing in the list. */
export async function nudge(
  context: Context,
  userIds: string[],
  event: AppEvent = { type: "refresh" },
  cause: Pick<Notice, "aboutUserId" | "repeatKey"> = {},
): Promise<void> {
  const notices = userIds.map((userId) => ({ userId, event, ...cause }));
  const { news } = await sortOutRepeats(context, await withoutBlocked(context, notices));
  await broadcast(
    context,
    news.map(({ userId }) => ({ userId, event })),
  );
}
