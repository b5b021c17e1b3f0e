import { describeEvent } from "@dish/app/components/notifications/describe-event";
import { useNotifications } from "@dish/app/components/notifications/queries";
import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { useOnline } from "@dish/app/provider/network/use-online";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { markNotificationsRead } from "@dish/domain/notifications/endpoints";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Bell } from "@dish/ui/src/icons/bell";
import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { NotificationRow } from "./notification-row";

export function NotificationsScreen(): ReactNode {
  const { t } = useLingui();
  const notifications = useNotifications();
  const { mutate: markRead } = useApiMutation(markNotificationsRead, { handles: ["offline"] });
  const canMark = useIsFocused() && notifications.unreadCount > 0;
  const upToId = useOnline() && canMark ? notifications.items[0]?.id : undefined;
  useEffect(() => {
    if (upToId) markRead({ body: { upToId } });
  }, [upToId, markRead]);

  // Seeing them marks them as read, but they stay marked as new for this visit.
  const newIds = useRef(new Set<string>()).current;
  for (const { id, read } of notifications.items) if (!read) newIds.add(id);

  const items = notifications.items.flatMap((notification) => {
    const message = describeEvent(notification);
    return message
      ? { id: notification.id, notification, message, isNew: newIds.has(notification.id) }
      : [];
  });

  return (
    <Page title={t`Notifications`} backTo="/profile" scroll={false}>
      <PagedList
        query={{ ...notifications, items }}
        gap={4}
        renderItem={(item) => <NotificationRow {...item} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t`Nothing yet`}
            message={t`Invitations, new friends and news of your reviews will appear here.`}
          />
        }
      />
    </Page>
  );
}
