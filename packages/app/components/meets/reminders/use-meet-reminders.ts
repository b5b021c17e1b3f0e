import { useComingMeets } from "@dish/app/components/meets/queries";
import { languageAtom } from "@dish/app/provider/i18n/language";
import { notificationsEnabledAtom } from "@dish/app/provider/push/enabled";
import { onSessionEnd } from "@dish/app/provider/session/session";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { remindersFor } from "./reminders";
import { setReminders } from "./scheduler";

/** Keeps the phone's reminders equal to the signed-in person's coming meets. */
export function useMeetReminders(): void {
  const { items, isSuccess } = useComingMeets();
  const isEnabled = useAtomValue(notificationsEnabledAtom);
  const language = useAtomValue(languageAtom);

  // The language is a dependency because the words follow it.
  useEffect(() => {
    if (!isEnabled) void setReminders([]);
    else if (isSuccess) void setReminders(remindersFor(items, new Date()));
  }, [items, isSuccess, isEnabled, language]);

  // Not on unmounting: Android unmounts the app when it is left with the back button.
  useEffect(() => onSessionEnd(() => void setReminders([])), []);
}
