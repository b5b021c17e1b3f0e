import { Skeleton } from "@dish/ui/src/elements/skeleton";
import type { ReactNode } from "react";
import { View } from "react-native";

export function FormSkeleton(): ReactNode {
  return (
    <View className="gap-4">
      <Skeleton className="h-64" />
      <Skeleton className="h-12 w-60 self-center" />
      <Skeleton className="h-12" />
      <Skeleton className="h-12" />
    </View>
  );
}
