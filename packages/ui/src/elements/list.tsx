import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactNode, useCallback } from "react";
import { View } from "react-native";

export interface ListProps<Item> extends FlashListProps<Item> {
  /** Points between two items. */
  gap?: number;
}

/** A long list that scrolls by itself: put it in a screen with `scroll={false}`. */
export function List<Item>({
  gap = 12,
  contentContainerStyle,
  ...props
}: ListProps<Item>): ReactNode {
  const Gap = useCallback(() => <View style={{ height: gap }} />, [gap]);
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={0.6}
      // On by default, it would leave a new first item hidden above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[
        { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
