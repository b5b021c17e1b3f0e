import { listNotifications } from "@dish/domain/notifications/endpoints";
import { type PagedQuery, usePagedQuery } from "../../utils/api/use-paged-query";

export function useNotifications(): PagedQuery<typeof listNotifications> & { unreadCount: number } {
  const query = usePagedQuery(listNotifications, {}, { keepOffline: true });
  return { ...query, unreadCount: query.data?.pages[0]?.unreadCount ?? 0 };
}
