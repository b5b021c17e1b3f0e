import type { EventMessage } from "@dish/app/utils/event-message";
import { formatDate, formatTime } from "@dish/app/utils/format";
import type { Notification } from "@dish/domain/notifications/events";
import { deviceDay } from "@dish/domain/time/days";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Text } from "@dish/ui/src/elements/text";
import { Bell } from "@dish/ui/src/icons/bell";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { Calendar } from "@dish/ui/src/icons/calendar";
import { Check } from "@dish/ui/src/icons/check";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { Heart } from "@dish/ui/src/icons/heart";
import { ShieldCheck } from "@dish/ui/src/icons/shield-check";
import { Trophy } from "@dish/ui/src/icons/trophy";
import { UserPlus } from "@dish/ui/src/icons/user-plus";
import { Utensils } from "@dish/ui/src/icons/utensils";
import type { Tone } from "@dish/ui/src/theme/tones";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

interface Look {
  icon: Icon;
  tone: Tone;
}

/** By what comes before the dot in an event's type. */
const LOOKS: Record<string, Look> = {
  account: { icon: ShieldCheck, tone: "grey" },
  achievement: { icon: Trophy, tone: "gold" },
  challenge: { icon: Trophy, tone: "gold" },
  friend: { icon: UserPlus, tone: "teal" },
  interest: { icon: Heart, tone: "rose" },
  invitation: { icon: Utensils, tone: "teal" },
  meet: { icon: Calendar, tone: "indigo" },
  moderation: { icon: Check, tone: "green" },
  report: { icon: ShieldCheck, tone: "grey" },
};

function lookOf(event: Notification): Look {
  const isRejection = event.type === "moderation.result" && event.status === "rejected";
  if (isRejection) return { icon: CircleAlert, tone: "warning" };
  if (event.type === "achievement.useful") return { icon: Bookmark, tone: "teal" };
  return LOOKS[event.type.split(".")[0] ?? ""] ?? { icon: Bell, tone: "neutral" };
}

function whenWords(instant: string): string {
  const isToday = deviceDay(new Date(instant)) === deviceDay(new Date());
  return isToday ? formatTime(instant) : formatDate(instant);
}

interface NotificationRowProps {
  notification: Notification;
  message: EventMessage;
  isNew: boolean;
}

export function NotificationRow({
  notification,
  message: { title, body, href },
  isNew,
}: NotificationRowProps): ReactNode {
  const { t } = useLingui();
  return (
    <ListItem
      title={title}
      subtitle={body}
      leading={<IconDisc {...lookOf(notification)} />}
      onPress={href ? () => router.push(href) : undefined}
      trailing={
        <View className="items-end gap-1.5">
          <Text variant="caption">{whenWords(notification.createdAt)}</Text>
          {isNew && (
            <View
              role="img"
              aria-label={t`Unread`}
              className="h-2.5 w-2.5 rounded-full bg-primary"
            />
          )}
        </View>
      }
    />
  );
}
