import type { EventMessage } from "@dish/app/utils/event-message";
import { toast } from "@dish/ui/src/elements/toast";
import { showAsToast } from "./show-as-toast";

export async function askToShowNotifications(): Promise<boolean> {
  return true;
}

export async function showNotification(message: EventMessage): Promise<void> {
  showAsToast(message);
}

/** A toast carries its own button. */
export function onNotificationOpened(): () => void {
  return () => undefined;
}

export async function dismissNotifications(): Promise<void> {
  toast.dismiss();
}
