import { type PagedQuery, usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listNotifications } from "@dish/domain/notifications/endpoints";

export function useNotifications(): PagedQuery<typeof listNotifications> & { unreadCount: number } {
  const query = usePagedQuery(listNotifications, {}, { keepOffline: true });
  return { ...query, unreadCount: query.data?.pages[0]?.unreadCount ?? 0 };
}
