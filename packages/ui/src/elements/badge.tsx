import { type Tone, tones } from "@dish/ui/src/theme/tones";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { ReactNode } from "react";
import { View } from "react-native";
import { InheritedTextClass, Text } from "./text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
  className?: string;
}

export function Badge({
  label,
  tone = "neutral",
  icon: BadgeIcon,
  className,
}: BadgeProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        "max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2 py-1",
        tones[tone].soft,
        className,
      )}
    >
      <InheritedTextClass value={tones[tone].text}>
        {BadgeIcon && <BadgeIcon size={14} />}
        <Text className="min-w-0 shrink font-semibold text-xs">{label}</Text>
      </InheritedTextClass>
    </View>
  );
}
