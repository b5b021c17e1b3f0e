import { notificationsEnabledAtom } from "@dish/app/provider/push/enabled";
import { pushGateway } from "@dish/app/provider/push/gateway";
import { dismissNotifications, onNotificationOpened } from "@dish/app/provider/push/presenter";
import { onSessionEnd } from "@dish/app/provider/session/session";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { announce, announceUnread } from "./announce";
import { useNotifications } from "./queries";

export function usePushNotifications(): void {
  const enabled = useAtomValue(notificationsEnabledAtom);

  useEffect(() => {
    if (enabled) void pushGateway.register();
  }, [enabled]);

  useEffect(() => {
    const stopMessages = pushGateway.onMessage((notification) => void announce([notification]));
    const stopTaps = onNotificationOpened((href) => router.navigate(href));
    return () => {
      stopMessages();
      stopTaps();
    };
  }, []);

  // Not on unmounting: Android unmounts the app when it is left with the back button.
  useEffect(() => onSessionEnd(() => void dismissNotifications()), []);

  const newest = useNotifications().data?.pages[0]?.items;
  useEffect(() => void (newest && announceUnread(newest)), [newest]);
}
