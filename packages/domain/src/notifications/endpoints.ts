import { z } from "zod";
import { endpoint } from "../http/endpoint";
import { idSchema, listOf, pageQuery } from "../http/fields";
import { notificationSchema } from "./events";

export const listNotifications = endpoint({
  method: "get",
  path: "/account/notifications",
  summary: "One's notifications, newest first",
  access: "account",
  query: pageQuery,
  response: listOf(notificationSchema).extend({ unreadCount: z.int() }),
});

export const markNotificationsRead = endpoint({
  method: "post",
  path: "/account/notifications/read",
  summary: "Mark a notification and all older ones as read",
  access: "account",
  body: z.object({ upToId: idSchema }),
});
