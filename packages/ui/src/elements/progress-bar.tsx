import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { View } from "react-native";

interface ProgressBarProps {
  label: string;
  value: number;
  /** On its way, and drawn fainter after `value`. */
  pending?: number;
  max?: number;
  className?: string;
  barClassName?: string;
}

export function ProgressBar({
  label,
  value,
  pending = 0,
  max = 1,
  className,
  barClassName,
}: ProgressBarProps): ReactNode {
  const percentOf = (amount: number) => (max > 0 ? Math.min(100, (amount / max) * 100) : 0);
  const done = percentOf(value);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(done)}
      className={mergeClasses("h-2 flex-row overflow-hidden rounded-full bg-muted", className)}
    >
      <View className={mergeClasses("bg-primary", barClassName)} style={{ width: `${done}%` }} />
      <View className="bg-accent" style={{ width: `${percentOf(value + pending) - done}%` }} />
    </View>
  );
}
