import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { describeEvent } from "../../features/notifications/describe-event";
import { notificationsEnabledAtom } from "./enabled";
import { pushGateway } from "./gateway";
import { dismissNotifications, onNotificationOpened, showNotification } from "./presenter";

export function usePushNotifications(): void {
  const enabled = useAtomValue(notificationsEnabledAtom);

  useEffect(() => {
    if (!enabled) return;
    void pushGateway.register();
    return pushGateway.onMessage((notification) => {
      const message = describeEvent(notification);
      if (message) void showNotification(message);
    });
  }, [enabled]);

  useEffect(() => {
    const stopListening = onNotificationOpened((href) => router.push(href));
    return () => {
      stopListening();
      void dismissNotifications();
    };
  }, []);
}
