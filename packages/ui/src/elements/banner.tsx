import type { ReactNode } from "react";
import { View } from "react-native";
import { type Tone, tones } from "../theme/tones";
import { cn } from "../utils/class-names";
import type { Icon } from "../utils/create-icon";
import { Text } from "./text";

interface BannerProps {
  /** A `warning` is announced by screen readers at once. */
  tone?: Tone;
  icon?: Icon;
  title?: string;
  message: string;
  /** A small button or an icon button. */
  action?: ReactNode;
  className?: string;
}

export function Banner({
  tone = "neutral",
  icon: BannerIcon,
  title,
  message,
  action,
  className,
}: BannerProps): ReactNode {
  return (
    <View
      role={tone === "warning" ? "alert" : "status"}
      className={cn(
        "flex-row items-center gap-3 rounded-xl px-3 py-2.5",
        tones[tone].soft,
        className,
      )}
    >
      {BannerIcon && <BannerIcon className={tones[tone].text} />}
      <View className="flex-1">
        {title ? <Text variant="label">{title}</Text> : null}
        <Text className="text-sm">{message}</Text>
      </View>
      {action}
    </View>
  );
}
