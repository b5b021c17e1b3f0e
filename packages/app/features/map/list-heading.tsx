import { Heading, Text } from "@dish/ui/src/elements/text";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import type { ReactNode } from "react";
import { View } from "react-native";

interface ListHeadingProps {
  title: string;
  note?: string;
  actions?: ReactNode;
}

export function ListHeading({ title, note, actions }: ListHeadingProps): ReactNode {
  // It never scrolls, so with large text it must leave the list some room.
  const isLarge = useIsLargeText();
  const caption = note ? <Text variant="caption">{note}</Text> : null;
  return (
    <View className="pr-2 pb-2 pl-4">
      <View className="min-h-10 flex-row items-center gap-2">
        <View className="flex-1">
          <Heading className={isLarge ? "text-xs" : "leading-6"}>{title}</Heading>
          {!isLarge && caption}
        </View>
        <View className="flex-row items-center">{actions}</View>
      </View>
      {isLarge && caption}
    </View>
  );
}
