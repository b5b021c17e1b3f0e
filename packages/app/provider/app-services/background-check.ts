import { remindersFor } from "@dish/app/components/meets/reminders/reminders";
import { setReminders } from "@dish/app/components/meets/reminders/scheduler";
import { announceUnread } from "@dish/app/components/notifications/announce";
import { sendQueuedReviews } from "@dish/app/components/review-drafts/send";
import { activateLanguage } from "@dish/app/provider/i18n";
import { notificationsEnabledAtom } from "@dish/app/provider/push/enabled";
import { forgetSession, onSessionEnd, restoreSession } from "@dish/app/provider/session/session";
import { currentSession } from "@dish/app/provider/session/state";
import { hasCode } from "@dish/app/utils/api/api-error";
import { call } from "@dish/app/utils/api/call";
import { listOwnMeets } from "@dish/domain/meets/endpoints";
import { listNotifications } from "@dish/domain/notifications/endpoints";
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { getDefaultStore } from "jotai";

const TASK = "check-for-news";
/** The least that the systems accept. They decide when it really runs. */
const EVERY_MINUTES = 15;

async function catchUp(token: string): Promise<void> {
  const [news, meets] = await Promise.all([
    call(listNotifications, { query: {} }),
    call(listOwnMeets, { query: { when: "coming" } }),
  ]);
  if (currentSession()?.token !== token) return;
  const isEnabled = getDefaultStore().get(notificationsEnabledAtom);
  await Promise.all([
    announceUnread(news.items),
    setReminders(isEnabled ? remindersFor(meets.items, new Date()) : []),
  ]);
  await sendQueuedReviews();
}

// The system may start this with no screen, so it relies on no provider.
defineTask(TASK, async () => {
  restoreSession("app");
  activateLanguage();
  const token = currentSession()?.token;
  try {
    if (token) await catchUp(token);
    return BackgroundTaskResult.Success;
  } catch (error) {
    if (hasCode(error, "unauthenticated") && currentSession()?.token === token) {
      forgetSession("expired");
      await setReminders([]);
    }
    return BackgroundTaskResult.Failed;
  }
});

onSessionEnd(() => void unregisterTaskAsync(TASK).catch(() => undefined));

/** Where the system refuses, the app still catches up each time it opens. */
export function startBackgroundChecks(): void {
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => undefined);
}
