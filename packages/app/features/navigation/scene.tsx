import { IsCovered } from "@dish/ui/src/elements/covered";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

/** Around each screen of a navigator, so that its dialogs leave and return with it. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isCovered = !useIsFocused();
  return (
    // A browser only stacks the tabs, so the Tab key would walk through those underneath.
    <View className={mergeClasses("flex-1", isCovered && "web:invisible")}>
      <IsCovered value={isCovered}>{children}</IsCovered>
    </View>
  );
}
