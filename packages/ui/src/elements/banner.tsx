import { type Tone, tones } from "@dish/ui/src/theme/tones";
import { useAnnouncement } from "@dish/ui/src/utils/announce";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import type { ReactNode } from "react";
import { View } from "react-native";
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
  const wraps = useIsLargeText();
  const isUrgent = tone === "warning";
  useAnnouncement(isUrgent ? message : undefined);
  return (
    <View
      role={isUrgent ? "alert" : "status"}
      aria-live={isUrgent ? "assertive" : undefined}
      className={mergeClasses(
        "flex-row items-center gap-3 rounded-xl px-3 py-2.5",
        wraps && "flex-wrap justify-end gap-y-1",
        tones[tone].soft,
        className,
      )}
    >
      {BannerIcon && <BannerIcon className={tones[tone].text} />}
      <View className={mergeClasses("flex-1", wraps && "min-w-[65%]")}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text className="text-sm">{message}</Text>
      </View>
      {action}
    </View>
  );
}
