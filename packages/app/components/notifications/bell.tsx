import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Text } from "@dish/ui/src/elements/text";
import { Bell } from "@dish/ui/src/icons/bell";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useNotifications } from "./queries";

const MOST_COUNTED = 9;

export function NotificationsBell(): ReactNode {
  const { t } = useLingui();
  const { unreadCount } = useNotifications();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? t`Notifications, ${unreadCount} unread` : t`Notifications`}
        onPress={() => router.push("/notifications")}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute top-0 left-[22px] min-w-5 items-center rounded-full border-2 border-background bg-primary px-1"
        >
          <Text
            allowFontScaling={false}
            className="font-bold text-[11px] text-primary-foreground leading-[16px]"
          >
            {unreadCount > MOST_COUNTED ? `${MOST_COUNTED}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
