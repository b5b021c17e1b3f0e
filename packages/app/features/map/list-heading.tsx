import { Heading, Text } from "@dish/ui/src/elements/text";
import type { ReactNode } from "react";
import { View } from "react-native";

interface ListHeadingProps {
  icon?: ReactNode;
  title: string;
  note?: string;
  actions?: ReactNode;
}

export function ListHeading({ icon, title, note, actions }: ListHeadingProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2 pr-2 pb-1 pl-4">
      {icon}
      <View className="flex-1">
        <Heading className="leading-6">{title}</Heading>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
      <View className="flex-row">{actions}</View>
    </View>
  );
}
