import type { Tone } from "@dish/ui/src/theme/tones";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconDisc } from "./icon-disc";
import { Text } from "./text";

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next: a button or two. */
  children?: ReactNode;
  className?: string;
}

/** Fills the place of content that is absent, or that failed to load. */
export function EmptyState({
  icon,
  tone = "teal",
  title,
  message,
  children,
  className,
}: EmptyStateProps): ReactNode {
  return (
    <View className={mergeClasses("items-center gap-3 px-4 py-8", className)}>
      <IconDisc icon={icon} tone={tone} size={56} />
      <View className="max-w-sm gap-1">
        <Text variant="strong" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
