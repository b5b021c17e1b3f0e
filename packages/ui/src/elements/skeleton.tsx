import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { View } from "react-native";

export function Skeleton({ className }: { className?: string }): ReactNode {
  return (
    <View
      className={mergeClasses("rounded-lg bg-muted web:motion-safe:animate-pulse", className)}
    />
  );
}

/** Stands in for a list of rows, each a picture and two lines. */
export function SkeletonRows({ count = 4 }: { count?: number }): ReactNode {
  return (
    <View className="gap-4">
      {Array.from({ length: count }, (_, row) => row).map((row) => (
        <View key={row} className="flex-row items-center gap-3">
          <Skeleton className="h-14 w-14" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-2/3" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
