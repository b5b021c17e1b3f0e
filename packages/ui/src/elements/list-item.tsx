import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { isSecondClick } from "@dish/ui/src/utils/double-tap";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { InheritedTextClass, Text } from "./text";

interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** A photo or an avatar, in place of an icon. */
  leading?: ReactNode;
  /** In place of the chevron that a pressable item has; `null` for nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  className?: string;
}

export function ListItem({
  title,
  subtitle,
  icon: ItemIcon,
  leading,
  onPress,
  trailing = onPress && <ChevronRight size={18} className="text-muted-foreground" />,
  destructive,
  disabled,
  className,
}: ListItemProps): ReactNode {
  // With large text, a wide trailing part goes under the words instead of squeezing them.
  const wraps = useIsLargeText();
  const row = mergeClasses(
    "min-h-12 flex-row items-center gap-3 rounded-lg py-2",
    wraps && "flex-wrap justify-end gap-y-1",
  );
  const content = (
    <>
      <InheritedTextClass value={destructive ? "text-destructive" : undefined}>
        {ItemIcon ? <ItemIcon /> : leading}
        <View className={mergeClasses("flex-1", wraps && "min-w-[55%]")}>
          <Text className="font-medium">{title}</Text>
          {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
        </View>
      </InheritedTextClass>
      {trailing}
    </>
  );
  if (!onPress) return <View className={mergeClasses(row, className)}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={(event) => isSecondClick(event) || onPress()}
      disabled={disabled}
      className={mergeClasses(
        row,
        "active:opacity-60 web:hover:opacity-90",
        disabled && "opacity-40",
        className,
      )}
    >
      {content}
    </Pressable>
  );
}
