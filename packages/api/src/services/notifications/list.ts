import { beforeCursor, PAGE_LIMIT, pageOf } from "@dish/api/db/paging";
import { notifications } from "@dish/api/db/schema/notifications";
import type { ViewerContext } from "@dish/api/services/core/context";
import { presentNotification } from "@dish/api/services/core/notify";
import { noBlockBetween } from "@dish/api/services/core/visibility";
import type { List } from "@dish/domain/http/fields";
import type { Notification } from "@dish/domain/notifications/events";
import { and, desc, eq, isNull, lte, not, or } from "drizzle-orm";

export async function listNotifications(
  { db, viewer }: ViewerContext,
  cursor: string | undefined,
): Promise<List<Notification> & { unreadCount: number }> {
  const visible = and(
    eq(notifications.userId, viewer.id),
    or(isNull(notifications.aboutUserId), noBlockBetween(viewer.id, notifications.aboutUserId)),
  );
  const [rows, unreadCount] = await Promise.all([
    db
      .select()
      .from(notifications)
      .where(and(visible, beforeCursor(notifications.seq, cursor)))
      .orderBy(desc(notifications.seq))
      .limit(PAGE_LIMIT),
    db.$count(notifications, and(visible, not(notifications.read))),
  ]);
  return { ...pageOf(rows, presentNotification), unreadCount };
}

export async function markNotificationsRead(
  { db, viewer }: ViewerContext,
  upToId: string,
): Promise<void> {
  const newest = db
    .select({ seq: notifications.seq })
    .from(notifications)
    .where(eq(notifications.id, upToId));
  await db
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.userId, viewer.id),
        not(notifications.read),
        lte(notifications.seq, newest),
      ),
    );
}
