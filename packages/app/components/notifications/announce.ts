import { accountAtom } from "@dish/app/provider/kv/atoms";
import { notificationsEnabledAtom } from "@dish/app/provider/push/enabled";
import { pushGateway } from "@dish/app/provider/push/gateway";
import type { EventMessage } from "@dish/app/utils/event-message";
import type { Notification } from "@dish/domain/notifications/events";
import { plural } from "@lingui/core/macro";
import { getDefaultStore } from "jotai";
import { describeEvent } from "./describe-event";

const MOST_SHOWN_SINGLY = 2;
const MOST_REMEMBERED = 100;

/** The ids that this device has dealt with. Null until it has seen the list for the first time. */
const knownIdsAtom = accountAtom<string[] | null>("known-notifications", null);

const store = getDefaultStore();

/** Shows each one once, whether the socket or the list brings it first. */
export async function announce(
  notifications: Notification[],
  { silently = false } = {},
): Promise<void> {
  const known = store.get(knownIdsAtom) ?? [];
  const unknown = notifications.filter(({ id }) => !known.includes(id));
  store.set(knownIdsAtom, [...unknown.map(({ id }) => id), ...known].slice(0, MOST_REMEMBERED));
  if (silently || !store.get(notificationsEnabledAtom)) return;

  const messages = unknown
    // It gets a celebration instead.
    .filter(({ type }) => type !== "achievement.unlocked")
    .flatMap((notification) => describeEvent(notification) ?? []);
  const count = messages.length;
  const summary: EventMessage = {
    title: plural(count, { one: "# new notification", other: "# new notifications" }),
    href: "/notifications",
  };
  await Promise.all(
    (count > MOST_SHOWN_SINGLY ? [summary] : messages).map((message) => pushGateway.show(message)),
  );
}

/** What came while the app was closed. On a first sign-in here, the bell's count is enough. */
export function announceUnread(newest: Notification[]): Promise<void> {
  const unread = newest.filter(({ read }) => !read);
  return announce(unread, { silently: store.get(knownIdsAtom) === null });
}
