import { accountAtom } from "@dish/app/provider/kv/atoms";
import { notificationsEnabledAtom } from "@dish/app/provider/push/enabled";
import { pushGateway } from "@dish/app/provider/push/gateway";
import {
  dismissNotifications,
  onNotificationOpened,
  showNotification,
} from "@dish/app/provider/push/presenter";
import { onSessionEnd } from "@dish/app/provider/session/session";
import type { EventMessage } from "@dish/app/utils/event-message";
import type { Notification } from "@dish/domain/notifications/events";
import { plural } from "@lingui/core/macro";
import { router } from "expo-router";
import { getDefaultStore, useAtomValue } from "jotai";
import { useEffect } from "react";
import { describeEvent } from "./describe-event";
import { useNotifications } from "./queries";

const MOST_SHOWN_SINGLY = 2;
const MOST_REMEMBERED = 100;

/** The ids that this device has dealt with. Null until it has seen the list for the first time. */
const knownIdsAtom = accountAtom<string[] | null>("known-notifications", null);

const store = getDefaultStore();

/** Shows each one once, whether the socket or the list brings it first. */
function announce(notifications: Notification[], { silently = false } = {}): void {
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
  for (const message of count > MOST_SHOWN_SINGLY ? [summary] : messages)
    void showNotification(message);
}

/** What came while the app was closed. On a first sign-in here, the bell's count is enough. */
function useMissedNotifications(): void {
  const newest = useNotifications().data?.pages[0]?.items;
  useEffect(() => {
    const unread = newest?.filter(({ read }) => !read);
    if (unread) announce(unread, { silently: store.get(knownIdsAtom) === null });
  }, [newest]);
}

export function usePushNotifications(): void {
  const enabled = useAtomValue(notificationsEnabledAtom);

  useEffect(() => {
    if (enabled) void pushGateway.register();
  }, [enabled]);

  useEffect(() => {
    const stopMessages = pushGateway.onMessage((notification) => announce([notification]));
    const stopTaps = onNotificationOpened((href) => router.navigate(href));
    return () => {
      stopMessages();
      stopTaps();
    };
  }, []);

  // Not on unmounting: Android unmounts the app when it is left with the back button.
  useEffect(() => onSessionEnd(() => void dismissNotifications()), []);

  useMissedNotifications();
}
