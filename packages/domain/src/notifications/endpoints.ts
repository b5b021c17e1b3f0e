import { endpoint } from "@dish/domain/http/endpoint";
import { idSchema, listOf, pageQuery } from "@dish/domain/http/fields";
import { z } from "zod";
import { notificationSchema } from "./events";

export const listNotifications = endpoint({
  method: "get",
  path: "/account/notifications",
  summary: "One's notifications, newest first",
  access: "account",
  shows: ["notifications"],
  query: pageQuery,
  response: listOf(notificationSchema).extend({ unreadCount: z.int() }),
});

export const markNotificationsRead = endpoint({
  method: "post",
  path: "/account/notifications/read",
  summary: "Mark a notification and all older ones as read",
  access: "account",
  changes: ["notifications"],
  body: z.object({ upToId: idSchema }),
});
