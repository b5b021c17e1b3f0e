import { notifications } from "@dish/api/db/schema/notifications";
import type { AppEvent, Notification } from "@dish/domain/notifications/events";
import { sql } from "drizzle-orm";
import type { Context } from "./context";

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

export function presentNotification(row: typeof notifications.$inferSelect): Notification {
  return { ...row.event, id: row.id, createdAt: row.createdAt.toISOString(), read: row.read };
}

export interface Notice {
  userId: string;
  event: AppEvent;
  /** The other person that it speaks of, if any. */
  aboutUserId?: string;
}

/** Adds to each person's notifications list, and pushes to their open sockets after commit. */
export async function notify(context: Context, ...notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const rows = await context.db
    .insert(notifications)
    .values(notices.map((notice) => ({ ...notice, createdAt: context.now })))
    .returning();
  await broadcast(
    context,
    rows.map((row) => ({ userId: row.userId, event: presentNotification(row) })),
  );
}

/** Makes open screens refetch, and leaves nothing in the list. */
export function nudge(
  context: Context,
  userIds: string[],
  event: AppEvent = { type: "refresh" },
): Promise<void> {
  return broadcast(
    context,
    userIds.map((userId) => ({ userId, event })),
  );
}
