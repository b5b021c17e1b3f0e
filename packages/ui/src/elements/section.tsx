import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Heading } from "./text";

interface SectionProps {
  title: string;
  /** Sits at the end of the title's line. */
  aside?: ReactNode;
  children?: ReactNode;
  className?: string;
}

export function Section({ title, aside, children, className }: SectionProps): ReactNode {
  return (
    <View className={mergeClasses("gap-3", className)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading className="shrink">{title}</Heading>
        {aside}
      </View>
      {children}
    </View>
  );
}
