import { type Route, route } from "@dish/api/http/route";
import { listNotifications, markNotificationsRead } from "@dish/api/services/notifications/list";
import * as endpoints from "@dish/domain/notifications/endpoints";

export const notificationRoutes: Route[] = [
  route(endpoints.listNotifications, (context, { query }) =>
    listNotifications(context, query.cursor),
  ),
  route(endpoints.markNotificationsRead, (context, { body }) =>
    markNotificationsRead(context, body.upToId),
  ),
];
