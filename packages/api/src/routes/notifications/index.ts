import { listNotifications, markNotificationsRead } from "@dish/domain/notifications/endpoints";
import { type Route, route } from "../../http/route";
import { markReadUpTo, notificationsPage } from "../../services/notifications/list";

export const notificationRoutes: Route[] = [
  route(listNotifications, (context, { query }) => notificationsPage(context, query.cursor)),
  route(markNotificationsRead, (context, { body }) => markReadUpTo(context, body.upToId)),
];
