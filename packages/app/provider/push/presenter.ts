import type { EventMessage } from "@dish/app/utils/event-message";
import { t } from "@lingui/core/macro";
import * as Notifications from "expo-notifications";
import type { Href } from "expo-router";
import { showAsToast } from "./show-as-toast";

export const NOTIFICATION_CHANNEL = "activity";

export async function askToShowNotifications(): Promise<boolean> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // Android shows no permission prompt until a channel exists.
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL, {
    name: t`Reviews, meets and friends`,
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Not by `status`, which Android 13 gives as "denied" before anyone has been asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function showNotification(message: EventMessage): Promise<void> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return showAsToast(message);
  await Notifications.scheduleNotificationAsync({
    content: { title: message.title, body: message.body, data: { href: message.href } },
    trigger: { channelId: NOTIFICATION_CHANNEL },
  });
}

/** Hears taps on any notification with a `data.href`, the one that started the app included. */
export function onNotificationOpened(open: (href: Href) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null) {
    const href = response?.notification.request.content.data?.href;
    if (typeof href !== "string") return;
    Notifications.clearLastNotificationResponse();
    open(href as Href);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}

export function dismissNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
