import { notifications } from "@dish/api/db/schema/notifications";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { presentNotification } from "@dish/api/services/core/notify";
import { eq, or } from "drizzle-orm";

export async function exportNotifications({
  db,
  viewer,
}: ViewerContext): Promise<ReturnType<typeof presentNotification>[]> {
  const rows = await db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, viewer.id))
    .orderBy(notifications.seq);
  return rows.map(presentNotification);
}

export async function eraseNotifications({ db }: Context, id: string): Promise<void> {
  await db
    .delete(notifications)
    .where(or(eq(notifications.userId, id), eq(notifications.aboutUserId, id)));
}
