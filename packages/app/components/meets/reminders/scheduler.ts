import { NOTIFICATION_CHANNEL } from "@dish/app/provider/push/presenter";
import * as Notifications from "expo-notifications";
import type { Reminder } from "./reminders";

const PREFIX = "meet-reminder/";

async function replace(reminders: Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(PREFIX)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const { id, at, title, body, href } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: PREFIX + id,
      content: { title, body, data: { href } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: NOTIFICATION_CHANNEL,
      },
    });
  }
}

let latest = Promise.resolve();

/** In turn, so that a sign-out's empty list cannot be overtaken. A failure waits for the next opening. */
export function setReminders(reminders: Reminder[]): Promise<void> {
  latest = latest.then(() => replace(reminders)).catch(() => undefined);
  return latest;
}
