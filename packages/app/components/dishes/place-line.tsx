import { Text } from "@dish/ui/src/elements/text";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import type { ReactNode } from "react";
import { View } from "react-native";
import { joinFacts } from "./words";

interface PlaceLineProps {
  name: string;
  distance: string | null;
  className?: string;
}

/** One line, where a long name is cut and the distance never is. Large text wraps instead. */
export function PlaceLine({ name, distance, className }: PlaceLineProps): ReactNode {
  if (useIsLargeText()) {
    return (
      <Text variant="muted" className={className}>
        {joinFacts(name, distance)}
      </Text>
    );
  }
  return (
    <View className={mergeClasses("flex-row", className)}>
      <Text variant="muted" numberOfLines={1} className="shrink">
        {name}
      </Text>
      {distance ? (
        <Text variant="muted" className="shrink-0">{`\u00A0·\u00A0${distance}`}</Text>
      ) : null}
    </View>
  );
}
